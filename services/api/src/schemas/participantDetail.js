import { PARTICIPANT_STATUSES, PAYMENT_CHOICES, PROMPT_STATES } from '@nosenote/domain';
import {
  allowNull,
  booleanSchema,
  clockTimeSchema,
  countryCodeSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineObject,
  integerSchema,
  languageSchema,
  stringSchema,
  uuidSchema,
} from './common.js';
import { giftCardSchema } from './giftCard.js';
import { payoutSchema } from './participant.js';
import { responseSchema } from './study.js';
import { inboxThreadSchema } from './thread.js';

const DELIVERY_PROBLEMS = ['notifications_denied', 'exact_alarms_denied', 'clock_offset'];

export const participantRowSchema = defineObject({
  id: uuidSchema,
  countryCode: countryCodeSchema,
  language: languageSchema,
  status: defineEnum(PARTICIPANT_STATUSES),
  completedCount: integerSchema,
  createdAt: dateTimeSchema,
  studyStartedAt: allowNull(dateTimeSchema),
  lastResponseAt: allowNull(dateTimeSchema),
  payout: payoutSchema,
  deliveryProblems: defineArray(defineEnum(DELIVERY_PROBLEMS)),
});

const profileSchema = defineObject({
  ...participantRowSchema.properties,
  maskedPhoneNumber: stringSchema,
  consentVersion: allowNull(stringSchema),
  consentLanguage: allowNull(languageSchema),
  consentedAt: allowNull(dateTimeSchema),
  completedAt: allowNull(dateTimeSchema),
  withdrawnAt: allowNull(dateTimeSchema),
  wakeStart: allowNull(clockTimeSchema),
  wakeEnd: allowNull(clockTimeSchema),
  timeZone: allowNull(stringSchema),
  paymentChoice: defineEnum(PAYMENT_CHOICES),
  payoutEmail: allowNull(stringSchema),
});

const deviceReportSchema = defineObject({
  platform: stringSchema,
  osVersion: allowNull(stringSchema),
  model: allowNull(stringSchema),
  appVersion: allowNull(stringSchema),
  notificationsAllowed: booleanSchema,
  exactAlarmsAllowed: allowNull(booleanSchema),
  clockOffsetSeconds: integerSchema,
  reportedAt: dateTimeSchema,
});

const duePromptSchema = defineObject({
  id: uuidSchema,
  studyDay: integerSchema,
  slot: integerSchema,
  localDate: stringSchema,
  scheduledAt: dateTimeSchema,
  scheduledLocalTime: clockTimeSchema,
  timeZone: stringSchema,
  state: defineEnum(PROMPT_STATES),
  openedAt: allowNull(dateTimeSchema),
});

const storedResponseSchema = defineObject({
  ...responseSchema.properties,
  photoMissingReason: {
    ...allowNull(stringSchema),
    description: 'The reason that the phone sent, or removed_by_team',
  },
});

export const participantDetailSchema = defineObject({
  participant: profileSchema,
  deviceReport: allowNull(deviceReportSchema),
  prompts: defineArray(duePromptSchema),
  responses: defineArray(storedResponseSchema),
  giftCards: defineArray(giftCardSchema),
  threads: defineArray(inboxThreadSchema),
});
