import { mkdir } from 'node:fs/promises';
import cors from '@fastify/cors';
import { API_VERSION_HEADER } from '@nosenote/domain';
import { buildApp } from '../src/app.js';
import { connectDatabase } from '../src/db/connection.js';
import { createPhotoStorage } from '../src/gateways/photoStorage.js';
import { enableGracefulShutdown, runEntryPoint } from '../src/processLifecycle.js';
import { createAdjustableClock } from './adjustableClock.js';
import { readDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { registerDevRoutes } from './devRoutes.js';
import { createFakeMailGateway, createFakeSmsGateway } from './fakeGateways.js';
import { seedDatabase } from './seed/index.js';

// The preview is served from another port. Production has no cross-origin client.
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
  exposedHeaders: [API_VERSION_HEADER, 'retry-after'],
};

/** A browser cannot set a WebSocket's headers, so the preview sends its token as the subprotocol. */
function copySubprotocolToAuthorization({ headers }) {
  headers.authorization ??= `Bearer ${headers['sec-websocket-protocol']}`;
}

function printSms({ to, text }) {
  console.log(`SMS to ${to}: ${text}`);
}

await runEntryPoint(async () => {
  const config = readDevConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  await mkdir(config.photoDirectory, { recursive: true });
  const db = connectDatabase(config.databaseUrl);
  await db.migrate.latest();

  const app = await buildApp({
    config,
    db,
    clock: createAdjustableClock(),
    smsGateway: createFakeSmsGateway({ onSend: printSms }),
    mailGateway: createFakeMailGateway(),
    photoStorage: createPhotoStorage(config.photoDirectory),
  });
  app.register(cors, PREVIEW_CORS_OPTIONS);
  app.server.prependListener('upgrade', copySubprotocolToAuthorization);
  app.register(registerDevRoutes);
  await seedDatabase(app.context, { hasParticipants: process.env.SEED_PARTICIPANTS !== 'false' });

  await app.listen({ host: config.host, port: config.port });
  enableGracefulShutdown(app);
  console.log(`API listening on port ${app.server.address().port}`);
});
