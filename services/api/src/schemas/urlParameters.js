import { defineObject, uuidSchema } from './common.js';

export const idParamsSchema = defineObject({ id: uuidSchema });
