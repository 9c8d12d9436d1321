import pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';

/**
 * Opens a read-only snapshot that runs knex queries. It has a connection outside the pool, so
 * slow downloads cannot use up the connections that participants' calls need.
 */
export async function openSnapshot(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl });
  // A lost connection also fails the running or the next query, which ends the export.
  client.on('error', () => {});
  await client.connect();
  // PostgreSQL takes the snapshot at the first query, not at BEGIN.
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; SELECT 1');

  function copyAsCsv(query) {
    return client.query(copyTo(`COPY (${query}) TO STDOUT (FORMAT csv, HEADER)`));
  }

  /**
   * Yields the rows of a last query, in arrays of at most `batchSize`. The early commit keeps a
   * slow reader from blocking VACUUM.
   */
  async function* commitAndReadBatches(query, batchSize) {
    await client.query(`DECLARE snapshot_rows CURSOR WITH HOLD FOR ${query}`);
    await client.query('COMMIT');
    let result;
    do {
      result = await client.query(`FETCH ${batchSize} FROM snapshot_rows`);
      yield result.rows;
    } while (result.rowCount === batchSize);
  }

  return { copyAsCsv, commitAndReadBatches, closeSnapshot: () => client.end() };
}
