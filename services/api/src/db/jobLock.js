/** Resolves to whether the lock was free. It is held until the transaction ends. */
export async function tryLockDailyJob(trx) {
  const [{ hasLock }] = await trx.raw(
    "SELECT pg_try_advisory_xact_lock(hashtextextended('daily_job', 0)) AS has_lock"
  );
  return hasLock;
}
