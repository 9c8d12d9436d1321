import { fileURLToPath } from 'node:url';
import knex from 'knex';
import pg from 'pg';

const MAX_POOL_SIZE = 10;
const ACQUIRE_TIMEOUT_MS = 10_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

// By default pg converts a date to midnight in the server's zone, and counts and amounts to strings.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function convertToSnakeCase(name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

// Every column of every row is converted, and the set of column names is small.
const camelCaseNames = new Map();

function convertToCamelCase(name) {
  if (!camelCaseNames.has(name)) {
    const camelCaseName = name.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
    camelCaseNames.set(name, camelCaseName);
  }
  return camelCaseNames.get(name);
}

function convertRow(row) {
  if (typeof row !== 'object' || row === null || row instanceof Date) return row;
  const convertedRow = {};
  for (const name of Object.keys(row)) {
    convertedRow[convertToCamelCase(name)] = row[name];
  }
  return convertedRow;
}

function convertResult(result) {
  const rows = result instanceof pg.Result ? result.rows : result;
  return Array.isArray(rows) ? rows.map(convertRow) : convertRow(rows);
}

/**
 * Creates the knex instance. Identifiers and row keys are camelCase in JavaScript and snake_case
 * in SQL, and `db.raw` resolves to rows like any other query.
 *
 * A frequent query adds `.options({ name })`, which makes it a prepared statement that PostgreSQL
 * does not plan again for each call. Its SQL text must be the same in every call.
 */
export function connectDatabase(databaseUrl) {
  return knex({
    client: 'pg',
    connection: { connectionString: databaseUrl },
    pool: { min: 0, max: MAX_POOL_SIZE },
    acquireConnectionTimeout: ACQUIRE_TIMEOUT_MS,
    migrations: { directory: MIGRATIONS_DIRECTORY },
    // Keeps bound values, such as phone numbers, out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (name, quoteIdentifier) => quoteIdentifier(convertToSnakeCase(name)),
    postProcessResponse: convertResult,
  });
}
