import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { ConfigError } from '../src/config.js';
import { readDevConfig } from './config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryServer(databaseUrl, sql, values) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`
    );
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name]
  );
  if (rowCount > 0) return;
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`
  );
}

/** Creates an empty database on the development server and returns its URL. */
export async function createTemporaryDatabase() {
  const name = `nosenote_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(readDevConfig().databaseUrl, name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
