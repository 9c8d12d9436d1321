import { createPlanSync } from './planSync';
import { createResponseSync } from './responseSync';

/** Neither `syncPlan` nor `flushResponseQueue` rejects for a network, API or storage failure. */
export function createSyncService(dependencies) {
  const responseSync = createResponseSync({
    ...dependencies,
    // A synced response can change the payout, and a rejected 40th one resumes the prompts.
    onItemsSettled: () => planSync.syncPlan(),
  });
  const { saveResponse, flushResponseQueue } = responseSync;
  const planSync = createPlanSync({ ...dependencies, flushResponseQueue });
  const { syncPlan } = planSync;

  /** Runs both concurrently, so that a slow upload never delays a prompt. */
  async function syncAll() {
    await Promise.all([syncPlan(), flushResponseQueue()]);
  }

  async function waitUntilIdle() {
    await responseSync.waitUntilIdle();
    await planSync.waitUntilIdle();
    await dependencies.notifications.waitUntilIdle();
  }

  return { syncPlan, saveResponse, flushResponseQueue, syncAll, waitUntilIdle };
}
