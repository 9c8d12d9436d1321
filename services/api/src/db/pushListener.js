import pg from 'pg';
import { PUSH_CHANNEL_NAME } from './pushMessages.js';

const CONNECTION_OPTIONS = {
  application_name: 'nosenote-push-listener',
  connectionTimeoutMillis: 10_000,
  // The connection is idle, so only TCP keepalive detects a server that became unreachable.
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
};

/**
 * Receives what `publishPushMessage` sends from any API process, on a connection outside the pool.
 * `startListening()` resolves once LISTEN is in effect, and reconnects after `onDisconnect`.
 */
export function createPushListener({ databaseUrl, log, onMessage, onDisconnect }) {
  let client = null;
  let listeningPromise = null;

  async function openConnection() {
    client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', error => log.warn({ err: error }, 'The LISTEN connection failed'));
    client.on('end', () => {
      listeningPromise = null;
      onDisconnect();
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${PUSH_CHANNEL_NAME}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  function startListening() {
    listeningPromise ??= openConnection();
    return listeningPromise;
  }

  async function stopListening() {
    await client?.end();
  }

  return { startListening, stopListening };
}
