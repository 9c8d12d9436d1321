import { MS_PER_HOUR } from '@nosenote/domain';
import cron from 'node-cron';
import { runDailyJob } from './dailyJob.js';

const DAILY_SCHEDULE = '0 3 * * *';

/**
 * Runs the daily job at 03:00 UTC, and once now in case the server was down at that time.
 * `stopJobs()` interrupts a running job and resolves when it no longer uses the database.
 */
export function startJobs(context) {
  const abortController = new AbortController();
  let lastRun = Promise.resolve();

  function enqueueRun() {
    lastRun = lastRun
      .then(() => runDailyJob(context, abortController.signal))
      .catch(error => context.log.error({ err: error }, 'The daily job failed'));
  }

  const task = cron.schedule(DAILY_SCHEDULE, enqueueRun, {
    timezone: 'UTC',
    missedExecutionTolerance: MS_PER_HOUR,
    logger: context.log,
  });
  enqueueRun();

  return {
    async stopJobs() {
      abortController.abort();
      await task.destroy();
      await lastRun;
    },
  };
}
