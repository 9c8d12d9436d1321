import { startApiProcess } from '@nosenote/api/tests/support/apiProcess.js';

/** Starts one API process for each Jest worker, because tests set the process's clock. */
export default async function startApiProcesses({ maxWorkers }) {
  const apiProcesses = await Promise.all(
    Array.from({ length: maxWorkers }, () => startApiProcess())
  );
  globalThis.apiProcesses = apiProcesses;
  process.env.TEST_API_PROCESSES = JSON.stringify(apiProcesses);
}
