import { jest } from '@jest/globals';
import supertest from 'supertest';
import { readDevConfig } from '../../dev/config.js';
import { createFakeMailGateway, createFakeSmsGateway } from '../../dev/fakeGateways.js';
import { seedCountries } from '../../dev/seed/countries.js';
import { buildApp } from '../../src/app.js';
import { connectDatabase } from '../../src/db/connection.js';
import { createPhotoStorage } from '../../src/gateways/photoStorage.js';
import { createTemporaryStorage } from './temporaryStorage.js';

/** 06:00 in Europe/Berlin, before the default waking window. */
export const START_TIME = '2027-02-01T05:00:00.000Z';

function createFakeClock() {
  let nowMs = Date.parse(START_TIME);
  return {
    getNow: () => new Date(nowMs),
    setNow(instant) {
      nowMs = new Date(instant).getTime();
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}

async function resetDatabase(db) {
  const tableNames = await db('pg_tables')
    .where({ schemaname: 'public' })
    .whereNot('tablename', 'like', 'knex%')
    .pluck('tablename');
  await db.raw('TRUNCATE ??', [tableNames]);
  await seedCountries(db);
}

/**
 * Serves the application on loopback for one test file, with its own database and photo
 * directory. Each test starts at START_TIME with only the seeded countries. The returned object
 * holds the application's context and `app`, `url`, `http` (supertest) and `logLines`.
 */
export function setUpTestApi({ createMailGateway = createFakeMailGateway } = {}) {
  const api = { logLines: [] };
  let storage;

  beforeAll(async () => {
    storage = await createTemporaryStorage();
    const db = connectDatabase(storage.databaseUrl);
    await db.migrate.latest();
    const config = readDevConfig({
      DATABASE_URL: storage.databaseUrl,
      PHOTO_DIRECTORY: storage.photoDirectory,
      LOG_LEVEL: 'info',
    });
    const app = await buildApp({
      config: { ...config, logStream: { write: line => api.logLines.push(line) } },
      db,
      clock: createFakeClock(),
      smsGateway: createFakeSmsGateway(),
      mailGateway: await createMailGateway(),
      photoStorage: createPhotoStorage(storage.photoDirectory),
    });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    Object.assign(api, app.context, { app, url, http: supertest(url) });
  });

  beforeEach(async () => {
    jest.restoreAllMocks();
    api.clock.setNow(START_TIME);
    api.logLines.splice(0);
    api.smsGateway.messages.splice(0);
    api.mailGateway.messages?.splice(0);
    await resetDatabase(api.db);
  });

  afterAll(async () => {
    await api.app?.close();
    await api.db?.destroy();
    await storage.remove();
  });

  return api;
}
