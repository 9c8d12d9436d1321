import { AWARDS, PARTICIPANT_STATUSES, PAYMENT_CHOICES, PAYOUT_STATES } from '@nosenote/domain';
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
  numberSchema,
  stringSchema,
  uuidSchema,
} from './common.js';

export const payoutSchema = defineObject({
  baseEarned: booleanSchema,
  bonusEarned: booleanSchema,
  sentAwards: defineArray(defineEnum(AWARDS)),
  state: defineEnum(PAYOUT_STATES),
  sentAt: allowNull(dateTimeSchema),
  currency: stringSchema,
  baseAmount: numberSchema,
  bonusAmount: numberSchema,
});

export const participantSchema = defineObject({
  id: uuidSchema,
  phoneE164: allowNull(stringSchema),
  countryCode: countryCodeSchema,
  language: languageSchema,
  status: defineEnum(PARTICIPANT_STATUSES),
  eligibilityConfirmed: booleanSchema,
  consentVersion: allowNull(stringSchema),
  consentLanguage: allowNull(languageSchema),
  consentedAt: allowNull(dateTimeSchema),
  wakeStart: allowNull(clockTimeSchema),
  wakeEnd: allowNull(clockTimeSchema),
  timeZone: allowNull(stringSchema),
  deviceId: allowNull(stringSchema),
  completedCount: integerSchema,
  paymentChoice: defineEnum(PAYMENT_CHOICES),
  payoutEmail: allowNull(stringSchema),
  createdAt: dateTimeSchema,
  deletionRequestedAt: allowNull(dateTimeSchema),
  payout: payoutSchema,
});
