import {
  getCurrentMember,
  putOwnPassword,
  signIn,
  signOut,
} from '../../controllers/admin/session.controller.js';
import { IP_ADDRESS_RATE_LIMIT } from '../../middleware/rateLimit.js';
import { defineError, defineObject, noContentSchema } from '../../schemas/common.js';
import { emailSchema, passwordSchema, teamMemberSchema } from '../../schemas/teamMember.js';

const tags = ['Team: session'];

export async function registerSignInRoute(app) {
  app.post('/admin/sign-in', {
    schema: {
      tags,
      summary: 'Exchange an email address and a password for a session cookie',
      body: defineObject({ email: emailSchema, password: passwordSchema }),
      response: { 200: teamMemberSchema, 401: defineError('invalid_credentials') },
    },
    config: IP_ADDRESS_RATE_LIMIT,
    handler: signIn,
  });
}

export async function registerSessionRoutes(app) {
  app.post('/admin/sign-out', {
    schema: { tags, summary: 'End this session', response: { 204: noContentSchema } },
    handler: signOut,
  });

  app.get('/admin/me', {
    schema: { tags, summary: 'Get the signed-in member', response: { 200: teamMemberSchema } },
    handler: getCurrentMember,
  });

  app.put('/admin/me/password', {
    schema: {
      tags,
      summary: "Change the password and end the member's other sessions",
      body: defineObject({ currentPassword: passwordSchema, newPassword: passwordSchema }),
      response: {
        204: noContentSchema,
        400: defineError('wrong_password', 'password_too_short', 'password_too_long'),
      },
    },
    handler: putOwnPassword,
  });
}
