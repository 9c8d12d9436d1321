import { authenticateParticipant } from '../middleware/participantAuth.js';
import { createAccountRateLimit } from '../middleware/rateLimit.js';
import { registerAdminRoutes } from './admin/index.js';
import { registerAuthRoutes } from './auth.routes.js';
import { registerConsoleRoutes } from './console.routes.js';
import { registerHealthRoutes } from './health.routes.js';
import { registerParticipantRoutes } from './participant.routes.js';
import { registerPhotoRoutes } from './photo.routes.js';
import { registerPushRoutes } from './push.routes.js';
import { registerStudyRoutes } from './study.routes.js';
import { registerThreadRoutes } from './threads.routes.js';

/** Every route registered here requires a participant's access token. */
async function registerSignedInRoutes(app) {
  app.decorateRequest('participant', null);
  app.decorateRequest('session', null);
  app.addHook('onRequest', authenticateParticipant);
  app.addHook(
    'onRequest',
    createAccountRateLimit(app, request => request.participant.id)
  );
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });

  app.register(registerParticipantRoutes);
  app.register(registerStudyRoutes);
  app.register(registerPhotoRoutes);
  app.register(registerThreadRoutes);
  app.register(registerPushRoutes);
}

export async function registerRoutes(app) {
  app.register(registerHealthRoutes);
  app.register(registerAuthRoutes);
  app.register(registerSignedInRoutes);
  app.register(registerAdminRoutes);
  app.register(registerConsoleRoutes);
}
