import { openSnapshot } from '../db/exportSnapshot.js';
import { buildDataPackage } from './dataPackage.js';
import { DELETED_PARTICIPANT_TABLE, PARTICIPANT_TABLE } from './participantTables.js';
import { PHOTO_FILE_SQL, PROMPT_TABLE } from './promptTable.js';
import { buildTableQuery } from './tableQuery.js';
import { generateZipArchive } from './zipArchive.js';

const TABLES = [PROMPT_TABLE, PARTICIPANT_TABLE, DELETED_PARTICIPANT_TABLE];
const BYTE_ORDER_MARK = '\ufeff';
// The files of one batch are read concurrently and are in memory together.
const PHOTO_BATCH_SIZE = 16;

async function* generateCsv(snapshot, query) {
  yield BYTE_ORDER_MARK;
  yield* snapshot.copyAsCsv(query);
}

/** A photo can be removed during a long download. It is then listed instead of included. */
async function* generatePhotoFiles(photoStorage, rowBatches) {
  const missingNames = [];
  for await (const rows of rowBatches) {
    const files = await Promise.all(
      rows.map(async ({ key, name }) => ({ name, content: await photoStorage.readPhoto(key) }))
    );
    for (const file of files) {
      if (file.content) yield file;
      else missingNames.push(file.name);
    }
  }
  if (missingNames.length > 0) {
    yield { name: 'missing_photos.txt', content: [`${missingNames.join('\n')}\n`] };
  }
}

async function* generateFiles({ config, db, photoStorage }, { scope, includePhotos, now }) {
  const snapshot = await openSnapshot(config.databaseUrl);
  try {
    yield {
      name: 'datapackage.json',
      content: [JSON.stringify(buildDataPackage(TABLES, now), null, 2)],
    };
    for (const table of TABLES) {
      const query = buildTableQuery(db, table, { scope, now });
      yield { name: `${table.name}.csv`, content: generateCsv(snapshot, query) };
    }
    if (!includePhotos) return;

    const photoQuery = db
      .from(PROMPT_TABLE.selectRows(db, { scope, now }).as('rows'))
      .whereNotNull('photoKey')
      .select({ key: 'photoKey', name: db.raw(PHOTO_FILE_SQL) });
    const rowBatches = snapshot.commitAndReadBatches(photoQuery, PHOTO_BATCH_SIZE);
    yield* generatePhotoFiles(photoStorage, rowBatches);
  } finally {
    await snapshot.closeSnapshot();
  }
}

/** Yields the bytes of the export's ZIP archive, read from one database snapshot. */
export function generateExportArchive(context, options) {
  return generateZipArchive(generateFiles(context, options), options.now);
}
