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

/** No test crashes PostgreSQL, so a commit need not wait for the disk. */
function disableSynchronousCommit(databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '--synchronous_commit=off');
  return url.href;
}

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

/**
 * Empties the tables in reverse order of creation, which satisfies their foreign keys. TRUNCATE is
 * far slower, because it recreates and flushes the file of every table and index.
 */
async function resetDatabase(db) {
  const tableNames = await db('pg_class')
    .whereRaw("relkind = 'r' AND relnamespace = 'public'::regnamespace")
    .whereNot('relname', 'like', 'knex%')
    .orderBy('oid', 'desc')
    .pluck('relname');
  await db.raw('DELETE FROM ??;'.repeat(tableNames.length), tableNames);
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
    const db = connectDatabase(disableSynchronousCommit(storage.databaseUrl));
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
    await storage.removeStorage();
  });

  return api;
}
