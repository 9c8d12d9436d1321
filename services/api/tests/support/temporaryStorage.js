import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';

/** Creates an empty database and an empty photo directory. `removeStorage()` deletes both. */
export async function createTemporaryStorage() {
  const databaseUrl = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(os.tmpdir(), 'nosenote-photos-'));
  return {
    databaseUrl,
    photoDirectory,
    async removeStorage() {
      await dropDatabase(databaseUrl);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}
