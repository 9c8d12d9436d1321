import dotenv from 'dotenv';
import { readDatabaseUrl } from '../src/config.js';
import { connectDatabase } from '../src/db/connection.js';
import { assertDatabaseIsReachable } from '../src/db/startupChecks.js';
import { runEntryPoint } from '../src/processLifecycle.js';

await runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  const db = connectDatabase(readDatabaseUrl(process.env));
  await assertDatabaseIsReachable(db);
  const [, appliedMigrations] = await db.migrate.latest();
  await db.destroy();
  console.log(`Applied ${appliedMigrations.length} migrations`);
});
