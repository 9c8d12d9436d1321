import { seedCountries } from './countries.js';
import { seedTeamMembers } from './teamMembers.js';

/** Seeds an empty database in one transaction. A database that has countries is left unchanged. */
export async function seedDatabase(context) {
  await context.db.transaction(async trx => {
    if (await trx('recruitingCountries').first()) return;
    await seedCountries(trx);
    await seedTeamMembers(trx, context.clock.getNow());
  });
}
