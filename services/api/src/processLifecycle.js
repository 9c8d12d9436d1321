import { ConfigError } from './config.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Runs an entry point. A ConfigError ends the process with its message and no stack trace. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

/** On SIGINT or SIGTERM, finishes the running requests and then closes the database pool. */
export function enableGracefulShutdown(app) {
  async function shutDown(signal) {
    app.log.info({ signal }, 'Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await app.close();
    await app.context.db.destroy();
    process.exit(0);
  }
  process.once('SIGINT', shutDown);
  process.once('SIGTERM', shutDown);
}
