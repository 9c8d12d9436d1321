import cookie from '@fastify/cookie';
import { createAccountRateLimit } from '../../middleware/rateLimit.js';
import { attachScope, authenticateTeamMember } from '../../middleware/teamAuth.js';
import { countryCodeSchema, defineObject } from '../../schemas/common.js';
import { registerAuditEventRoutes } from './auditEvents.routes.js';
import { registerCountryRoutes } from './countries.routes.js';
import { registerExportRoutes } from './export.routes.js';
import { registerInboxRoutes } from './inbox.routes.js';
import { registerOverviewRoutes } from './overview.routes.js';
import { registerParticipantListRoutes } from './participants.routes.js';
import { registerPayoutRoutes } from './payouts.routes.js';
import { registerPhotoReviewRoutes } from './photos.routes.js';
import { registerSessionRoutes, registerSignInRoute } from './session.routes.js';
import { registerTeamMemberRoutes } from './teamMembers.routes.js';

function addSharedSchema(route) {
  const queryProperties = {
    ...route.schema.querystring?.properties,
    countryCode: countryCodeSchema,
  };
  route.schema = {
    ...route.schema,
    querystring: defineObject({}, queryProperties),
    security: [{ teamSession: [] }],
  };
}

/**
 * Every route registered here requires a team member's session and accepts the filter
 * `countryCode`. Its handler must restrict each query with `request.scope`; see db/scope.js.
 */
async function registerMemberRoutes(app) {
  app.decorateRequest('teamMember', null);
  app.decorateRequest('teamSession', null);
  app.decorateRequest('scope', null);
  app.addHook('onRequest', authenticateTeamMember);
  app.addHook(
    'onRequest',
    createAccountRateLimit(app, request => request.teamMember.id)
  );
  app.addHook('preHandler', attachScope);
  app.addHook('onRoute', addSharedSchema);

  app.register(registerSessionRoutes);
  app.register(registerOverviewRoutes);
  app.register(registerParticipantListRoutes);
  app.register(registerInboxRoutes);
  app.register(registerPhotoReviewRoutes);
  app.register(registerPayoutRoutes);
  app.register(registerExportRoutes);
  app.register(registerCountryRoutes);
  app.register(registerTeamMemberRoutes);
  app.register(registerAuditEventRoutes);
}

export async function registerAdminRoutes(app) {
  await app.register(cookie);
  app.register(registerSignInRoute);
  app.register(registerMemberRoutes);
}
