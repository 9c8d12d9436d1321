import { TEAM_ROLES } from '@nosenote/domain';
import {
  booleanSchema,
  countryCodeSchema,
  dateTimeSchema,
  defineArray,
  defineEnum,
  defineObject,
  defineText,
  uuidSchema,
} from './common.js';

export const emailSchema = defineText(500);
export const passwordSchema = defineText(500);
export const roleSchema = defineEnum(TEAM_ROLES);
export const countryCodesSchema = defineArray(countryCodeSchema);

export const teamMemberSchema = defineObject({
  id: uuidSchema,
  email: emailSchema,
  role: roleSchema,
  countryCodes: countryCodesSchema,
  isActive: booleanSchema,
  createdAt: dateTimeSchema,
});
