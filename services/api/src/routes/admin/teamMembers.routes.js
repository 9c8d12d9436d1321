import {
  getTeamMembers,
  postTeamMember,
  putMemberPassword,
  putTeamMember,
} from '../../controllers/admin/teamMembers.controller.js';
import { requireAdminRole } from '../../middleware/teamAuth.js';
import {
  booleanSchema,
  defineArray,
  defineError,
  defineObject,
  noContentSchema,
} from '../../schemas/common.js';
import {
  countryCodesSchema,
  emailSchema,
  passwordSchema,
  roleSchema,
  teamMemberSchema,
} from '../../schemas/teamMember.js';
import { idParamsSchema } from '../../schemas/urlParameters.js';

const tags = ['Team: members (admins only)'];
const PASSWORD_ERROR_CODES = ['password_too_short', 'password_too_long'];

export async function registerTeamMemberRoutes(app) {
  app.addHook('onRequest', requireAdminRole);

  app.get('/admin/team-members', {
    schema: {
      tags,
      summary: 'List the members',
      response: { 200: defineObject({ teamMembers: defineArray(teamMemberSchema) }) },
    },
    handler: getTeamMembers,
  });

  app.post('/admin/team-members', {
    schema: {
      tags,
      summary: 'Add a member',
      body: defineObject(
        { email: emailSchema, password: passwordSchema, role: roleSchema },
        { countryCodes: { ...countryCodesSchema, default: [] } }
      ),
      response: {
        201: teamMemberSchema,
        400: defineError('invalid_email', 'invalid_country', ...PASSWORD_ERROR_CODES),
        409: defineError('email_taken'),
      },
    },
    handler: postTeamMember,
  });

  app.put('/admin/team-members/:id', {
    schema: {
      tags,
      summary: 'Change, deactivate or reactivate a member',
      params: idParamsSchema,
      body: defineObject(
        {},
        {
          email: emailSchema,
          role: roleSchema,
          countryCodes: countryCodesSchema,
          isActive: booleanSchema,
        }
      ),
      response: {
        200: teamMemberSchema,
        400: defineError('invalid_email', 'invalid_country'),
        409: defineError('email_taken', 'last_admin'),
      },
    },
    handler: putTeamMember,
  });

  app.put('/admin/team-members/:id/password', {
    schema: {
      tags,
      summary: "Reset a member's password and end their sessions",
      params: idParamsSchema,
      body: defineObject({ password: passwordSchema }),
      response: { 204: noContentSchema, 400: defineError(...PASSWORD_ERROR_CODES) },
    },
    handler: putMemberPassword,
  });
}
