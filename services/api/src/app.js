import helmet from '@fastify/helmet';
import { API_VERSION_HEADER } from '@nosenote/domain';
import Fastify from 'fastify';
import { buildLoggerOptions } from './logging.js';
import { handleError, handleRoutingError, handleUnknownRoute } from './middleware/errorHandler.js';
import { registerRateLimit } from './middleware/rateLimit.js';
import {
  compileValidator,
  removeContentTypeWithoutBody,
  removeNulCharacters,
} from './middleware/validation.js';
import { registerWebSocket } from './middleware/webSocket.js';
import { registerRoutes } from './routes/index.js';
import { registerOpenApi } from './routes/openApi.js';
import { loadConsentStatements } from './services/consent.js';

const API_VERSION = '1';
const MAX_JSON_BODY_BYTES = 64 * 1024;

/**
 * Builds the Fastify application without listening. Handlers reach the dependencies as
 * `request.server.context` and pass that object to services as their first argument. Each of
 * `extensions` is called with the application before the routes are added, so its hooks run first.
 */
export async function buildApp({
  config,
  db,
  clock,
  smsGateway,
  mailGateway,
  photoStorage,
  extensions = [],
}) {
  const app = Fastify({
    logger: buildLoggerOptions(config),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.trustedProxies,
    frameworkErrors: handleRoutingError,
  });
  app.decorate('context', {
    config,
    db,
    clock,
    smsGateway,
    mailGateway,
    photoStorage,
    log: app.log,
    consentStatements: await loadConsentStatements(config),
  });

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ [API_VERSION_HEADER]: API_VERSION, 'cache-control': 'no-store' });
  });
  app.addHook('onRequest', removeContentTypeWithoutBody);
  app.addHook('preValidation', removeNulCharacters);

  // HSTS already enforces HTTPS, and upgrade-insecure-requests breaks plain HTTP on a LAN.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await registerRateLimit(app);
  await registerWebSocket(app);
  await registerOpenApi(app, API_VERSION);
  for (const registerExtension of extensions) {
    await registerExtension(app);
  }
  app.register(registerRoutes);
  return app;
}
