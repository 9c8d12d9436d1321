import { AWARDS } from '@nosenote/domain';
import {
  allowNull,
  booleanSchema,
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

export const awardSchema = defineEnum(AWARDS);

export const giftCardSchema = defineObject({
  id: uuidSchema,
  participantId: uuidSchema,
  awards: defineArray(awardSchema),
  currency: stringSchema,
  amount: numberSchema,
  codeSuffix: stringSchema,
  createdAt: dateTimeSchema,
  sentAt: allowNull(dateTimeSchema),
});

export const sentGiftCardSchema = defineObject({
  ...giftCardSchema.properties,
  countryCode: countryCodeSchema,
  teamMemberEmail: stringSchema,
});

export const owedPayoutSchema = defineObject({
  participantId: uuidSchema,
  countryCode: countryCodeSchema,
  language: languageSchema,
  payoutEmail: allowNull(stringSchema),
  currency: stringSchema,
  isDeletionRequested: booleanSchema,
  owedAwards: defineArray(defineObject({ award: awardSchema, amount: numberSchema })),
  unsentGiftCards: defineArray(giftCardSchema),
});

export const payoutTotalSchema = defineObject({
  countryCode: countryCodeSchema,
  currency: stringSchema,
  participantCount: integerSchema,
  amount: numberSchema,
});
