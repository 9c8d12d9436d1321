import { ConfigError } from '../config.js';

export async function assertDatabaseIsReachable(db) {
  try {
    await db.raw('SELECT 1');
  } catch (error) {
    throw new ConfigError(`Cannot connect to DATABASE_URL (${error.message || error.code})`);
  }
}

export async function assertDatabaseIsMigrated(db) {
  await assertDatabaseIsReachable(db);
  const [, pendingMigrations] = await db.migrate.list();
  if (pendingMigrations.length > 0) {
    throw new ConfigError(
      `DATABASE_URL has ${pendingMigrations.length} pending migrations; run "npm run migrate"`
    );
  }
}
