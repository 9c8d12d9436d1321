import { access, constants } from 'node:fs/promises';
import dotenv from 'dotenv';
import { buildApp } from './app.js';
import { ConfigError, readAppConfig, readKannelConfig, readSmtpConfig } from './config.js';
import { connectDatabase } from './db/connection.js';
import { assertDatabaseIsMigrated } from './db/startupChecks.js';
import { createKannelSmsGateway } from './gateways/kannelSmsGateway.js';
import { createPhotoStorage } from './gateways/photoStorage.js';
import { createSmtpMailGateway } from './gateways/smtpMailGateway.js';
import { startJobs } from './jobs/index.js';
import { enableGracefulShutdown, runEntryPoint } from './processLifecycle.js';

// A missing directory is not created, because it usually means that a volume is not mounted.
async function assertPhotoDirectoryIsWritable(photoDirectory) {
  try {
    await access(photoDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigError(`PHOTO_DIRECTORY ${photoDirectory} is not writable (${error.code})`);
  }
}

await runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  const config = readAppConfig(process.env);
  const smsGateway = createKannelSmsGateway(readKannelConfig(process.env));
  const mailGateway = createSmtpMailGateway(readSmtpConfig(process.env));
  await assertPhotoDirectoryIsWritable(config.photoDirectory);
  const db = connectDatabase(config.databaseUrl);
  await assertDatabaseIsMigrated(db);

  const app = await buildApp({
    config,
    db,
    clock: { getNow: () => new Date() },
    smsGateway,
    mailGateway,
    photoStorage: createPhotoStorage(config.photoDirectory),
  });
  const { stopJobs } = startJobs(app.context);
  app.addHook('onClose', stopJobs);
  enableGracefulShutdown(app);
  await app.listen({ host: config.host, port: config.port });
});
