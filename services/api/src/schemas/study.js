import {
  MAX_DESCRIPTION_LENGTH,
  PHOTO_MISSING_REASONS,
  PLACE_TYPES,
  PROMPT_STATES,
  SMELL_CATEGORIES,
  TIMES_OF_DAY,
} from '@nosenote/domain';
import {
  allowNull,
  booleanSchema,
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

const categorySchema = defineEnum(SMELL_CATEGORIES);
const placeTypeSchema = defineEnum(PLACE_TYPES);
const ratingSchema = { type: 'number', minimum: 0, maximum: 1 };

function defaultToNull(schema) {
  return { ...allowNull(schema), default: null };
}

export const planSchema = defineObject({
  serverTime: dateTimeSchema,
  timeZone: allowNull(stringSchema),
  currentLocalDate: allowNull(stringSchema),
  prompts: defineArray(
    defineObject({
      id: uuidSchema,
      scheduledAt: dateTimeSchema,
      expiresAt: dateTimeSchema,
      localDate: stringSchema,
      slot: integerSchema,
      state: defineEnum(PROMPT_STATES),
      openedAt: allowNull(dateTimeSchema),
    })
  ),
  answeredPromptIds: defineArray(uuidSchema),
  isFinalPlan: booleanSchema,
});

export const responseSchema = defineObject(
  {
    id: uuidSchema,
    promptId: uuidSchema,
    smelledSomething: booleanSchema,
    placeType: placeTypeSchema,
    indoor: booleanSchema,
    startedAt: dateTimeSchema,
    submittedAt: dateTimeSchema,
  },
  {
    description: defaultToNull({ type: 'string', maxLength: MAX_DESCRIPTION_LENGTH }),
    categories: { ...defineArray(categorySchema), default: [] },
    pleasantness: defaultToNull(ratingSchema),
    intensity: defaultToNull(ratingSchema),
    familiarity: defaultToNull(ratingSchema),
    photoKey: defaultToNull(uuidSchema),
    photoMissingReason: defaultToNull(defineEnum(PHOTO_MISSING_REASONS)),
    photoOrientation: {
      ...allowNull(integerSchema),
      description: 'Stored as 1 for every photo, because the server stores upright pixels',
    },
    language: languageSchema,
  }
);

export const summarySchema = defineObject({
  responseCount: integerSchema,
  smellCount: integerSchema,
  nothingShare: numberSchema,
  meanPleasantness: allowNull(ratingSchema),
  meanIntensity: allowNull(ratingSchema),
  topCategories: defineArray(defineObject({ category: categorySchema, count: integerSchema })),
  topPlaces: defineArray(defineObject({ placeType: placeTypeSchema, count: integerSchema })),
  pleasantnessByTimeOfDay: defineArray(
    defineObject({
      timeOfDay: defineEnum(TIMES_OF_DAY),
      meanPleasantness: allowNull(ratingSchema),
      count: integerSchema,
    })
  ),
});
