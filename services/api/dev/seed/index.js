import { seedCountries } from './countries.js';
import { seedParticipants } from './participants.js';
import { listCohortProfiles, listLoginProfiles } from './profiles.js';
import { seedTeamMembers } from './teamMembers.js';
import { seedThreads } from './threads.js';

/** Seeds an empty database in one transaction. A database that has countries is left unchanged. */
export async function seedDatabase(context, { hasParticipants }) {
  await context.db.transaction(async trx => {
    if (await trx('recruitingCountries').first()) return;
    await seedCountries(trx);
    const [admin] = await seedTeamMembers(trx, context.clock.getNow());
    if (!hasParticipants) return;
    const profiles = [...listLoginProfiles(), ...listCohortProfiles()];
    const participants = await seedParticipants({ ...context, db: trx }, profiles);
    await seedThreads(trx, participants, admin.id);
  });
}
