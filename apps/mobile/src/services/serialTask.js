/**
 * Wraps the async function `task` so that it never runs twice at once. Calls to `requestRun` during
 * a run share one further run, because the active one may have read its input before those calls.
 */
export function createSerialTask(task) {
  let activeRun = null;
  let nextRun = null;

  function startRun() {
    nextRun = null;
    // Deferring `task` sets `activeRun` before a store listener can call `requestRun` again.
    activeRun = Promise.resolve()
      .then(task)
      .finally(() => {
        activeRun = null;
      });
    return activeRun;
  }

  function requestRun() {
    if (nextRun) return nextRun;
    if (!activeRun) return startRun();
    nextRun = activeRun.then(startRun, startRun);
    return nextRun;
  }

  /** Like `requestRun`, but shares the active run instead of requesting a further one. */
  function joinOrStartRun() {
    return nextRun ?? activeRun ?? startRun();
  }

  async function waitUntilIdle() {
    while (nextRun ?? activeRun) {
      await Promise.allSettled([nextRun, activeRun]);
    }
  }

  return { requestRun, joinOrStartRun, waitUntilIdle };
}
