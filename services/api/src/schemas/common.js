import { LANGUAGES } from '@nosenote/domain';

export const booleanSchema = { type: 'boolean' };
export const integerSchema = { type: 'integer' };
export const numberSchema = { type: 'number' };
export const stringSchema = { type: 'string' };
export const uuidSchema = { type: 'string', format: 'uuid' };
export const dateTimeSchema = { type: 'string', format: 'date-time' };
export const clockTimeSchema = { type: 'string', pattern: '^([01]\\d|2[0-3]):[0-5]\\d$' };
export const countryCodeSchema = { type: 'string', pattern: '^[A-Z]{2}$' };
export const languageSchema = defineEnum(LANGUAGES);
export const noContentSchema = { type: 'null', description: 'No content' };
export const jpegSchema = { description: 'The JPEG', content: { 'image/jpeg': { schema: {} } } };
const errorSchema = defineObject({ code: stringSchema, message: stringSchema });

/** Defines an object. Properties outside both arguments are removed, in requests and replies. */
export function defineObject(requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    properties: { ...requiredProperties, ...optionalProperties },
    required: Object.keys(requiredProperties),
    additionalProperties: false,
  };
}

export function defineArray(itemSchema) {
  return { type: 'array', items: itemSchema };
}

export function defineEnum(values) {
  return { type: 'string', enum: values };
}

export function defineText(maxLength) {
  return { type: 'string', minLength: 1, maxLength };
}

export function allowNull(schema) {
  const nullableSchema = { ...schema, type: [schema.type, 'null'] };
  return schema.enum ? { ...nullableSchema, enum: [...schema.enum, null] } : nullableSchema;
}

/** Defines an error reply whose `codes` appear on the OpenAPI page. */
export function defineError(...codes) {
  return { ...errorSchema, description: codes.join(', ') };
}
