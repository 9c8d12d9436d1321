import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { connectDatabase } from '@nosenote/api/src/db/connection.js';
import { startApiProcess } from '@nosenote/api/tests/support/apiProcess.js';
import { test as baseTest } from '@playwright/test';
import Fastify from 'fastify';
import { createPreviewDriver } from './previewDriver.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../../apps/mobile/dev/dist', import.meta.url));
const API_START_TIMEOUT_MS = 180_000;

export { expect } from '@playwright/test';

/** The tests of one worker share an API process, its database and its clock. */
export const test = baseTest.extend({
  seedParticipants: [false, { scope: 'worker', option: true }],
  metroUrl: [process.env.PREVIEW_URL, { scope: 'worker', option: true }],

  api: [
    async ({ seedParticipants }, use) => {
      const api = await startApiProcess({ seedParticipants });
      await use(api);
      await api.stopApi();
    },
    { scope: 'worker', timeout: API_START_TIMEOUT_MS },
  ],

  db: [
    async ({ api }, use) => {
      const db = connectDatabase(api.databaseUrl);
      await use(db);
      await db.destroy();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ metroUrl }, use) => {
      if (metroUrl) {
        await use(metroUrl);
        return;
      }
      const server = Fastify({ forceCloseConnections: true });
      server.register(fastifyStatic, { root: PREVIEW_DIRECTORY });
      await use(await server.listen({ host: '127.0.0.1', port: 0 }));
      await server.close();
    },
    { scope: 'worker' },
  ],

  async preview({ page, previewUrl, api }, use) {
    await use(createPreviewDriver(page, { previewUrl, apiUrl: api.url }));
  },
});
