/**
 * Wraps the async function `task` so that it never runs twice at once. Calls to `run` during a run
 * share one further run, because the active one may have read its input before they were made.
 */
export function createSerialTask(task) {
  let activeRun = null;
  let nextRun = null;

  function startRun() {
    nextRun = null;
    // Deferring `task` sets `activeRun` before a store listener can call `run` again.
    activeRun = Promise.resolve()
      .then(task)
      .finally(() => {
        activeRun = null;
      });
    return activeRun;
  }

  function run() {
    if (nextRun) return nextRun;
    if (!activeRun) return startRun();
    nextRun = activeRun.then(startRun, startRun);
    return nextRun;
  }

  /** Like `run`, but shares the active run instead of requesting a further one. */
  function joinOrRun() {
    return nextRun ?? activeRun ?? startRun();
  }

  async function waitUntilIdle() {
    while (nextRun ?? activeRun) {
      await Promise.allSettled([nextRun, activeRun]);
    }
  }

  return { run, joinOrRun, waitUntilIdle };
}
