import { createAdjustableClock } from '@nosenote/api/dev/adjustableClock.js';
import { readDevConfig } from '@nosenote/api/dev/config.js';
import { TEAM_LOGINS } from '@nosenote/api/dev/logins.js';
import { seedDatabase } from '@nosenote/api/dev/seed/index.js';
import { buildApp } from '@nosenote/api/src/app.js';
import { createPhotoStorage } from '@nosenote/api/src/gateways/photoStorage.js';
import { expect, test as baseTest } from '../../support/fixtures.js';

export { expect };
export const [ADMIN, RESEARCHER] = TEAM_LOGINS;

// In foreign key order. TRUNCATE could deadlock with a request left over from the previous test.
const TABLE_NAMES = [
  'auditEvents',
  'giftCards',
  'threads',
  'responses',
  'prompts',
  'participants',
  'passwordAttempts',
  'teamSessions',
  'teamMembers',
  'recruitingCountries',
];

/** Each test starts with the seeded countries and logins only, signed in as `member`. */
export const test = baseTest.extend({
  member: [ADMIN, { option: true }],

  async baseURL({ api }, use) {
    await use(`${api.url}/console/`);
  },

  /** The context that the API's seed functions take, on the API process's storage. */
  study: [
    async ({ api, db }, use) => {
      const study = {
        config: readDevConfig({ LOG_LEVEL: 'silent' }),
        db,
        clock: createAdjustableClock(),
        photoStorage: createPhotoStorage(api.photoDirectory),
      };
      for (const tableName of TABLE_NAMES) await db(tableName).delete();
      await seedDatabase(study, { hasParticipants: false });
      await use(study);
    },
    { auto: true },
  ],

  async page({ page, member }, use) {
    if (member) {
      const data = { email: member.email, password: member.password };
      await page.request.post('/admin/sign-in', { data, failOnStatusCode: true });
    }
    await use(page);
  },

  /** The URL of a second API on the same database, whose mail gateway rejects every message. */
  async failingMailApiUrl({ study }, use) {
    const mailGateway = { sendMail: () => Promise.reject(new Error('SMTP connection refused')) };
    const app = await buildApp({ ...study, mailGateway });
    await use(await app.listen({ host: '127.0.0.1', port: 0 }));
    app.server.closeAllConnections();
    await app.close();
  },
});
