import { mkdir } from 'node:fs/promises';
import { buildApp } from '../src/app.js';
import { connectDatabase } from '../src/db/connection.js';
import { createPhotoStorage } from '../src/gateways/photoStorage.js';
import { enableGracefulShutdown, runEntryPoint } from '../src/processLifecycle.js';
import { createAdjustableClock } from './adjustableClock.js';
import { readDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { registerDevRoutes } from './devRoutes.js';
import { createFakeMailGateway, createFakeSmsGateway } from './fakeGateways.js';
import { registerPreviewAccess } from './previewAccess.js';
import { seedDatabase } from './seed/index.js';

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
    extensions: [registerPreviewAccess, registerDevRoutes],
  });
  await seedDatabase(app.context, { hasParticipants: process.env.SEED_PARTICIPANTS !== 'false' });

  await app.listen({ host: config.host, port: config.port });
  enableGracefulShutdown(app);
  console.log(`API listening on port ${app.server.address().port}`);
});
