import { defineObject, uuidSchema } from './common.js';

export const idParamsSchema = defineObject({ id: uuidSchema });
export const photoKeyParamsSchema = defineObject({ photoKey: uuidSchema });
