import { jest } from '@jest/globals';
import { generateExportArchive } from '../../../src/export/exportArchive.js';
import { parseExportArchive } from '../../support/exportArchive.js';
import { downloadExport } from '../../support/exportDownload.js';
import { uploadPhoto } from '../../support/photos.js';
import {
  answerPrompts,
  createParticipantWithOpenPrompt,
  postResponse,
} from '../../support/study.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = setUpTestApi();
let participant;
let photoKey;
let photoFile;

beforeEach(async () => {
  const created = await createParticipantWithOpenPrompt(api);
  participant = created.participant;
  photoKey = await uploadPhoto(api, participant);
  photoFile = `photos/${participant.id}/${created.prompt.id}.jpg`;
  await postResponse(participant, created.prompt, { photoKey });
});

/** Reads the first chunk, which opens the snapshot. `readRemainder` finishes the archive. */
async function startExport() {
  const options = { scope: { countryCodes: null }, includePhotos: true, now: api.clock.getNow() };
  const archive = generateExportArchive(api, options);
  const chunks = [(await archive.next()).value];

  async function readRemainder() {
    for await (const chunk of archive) {
      chunks.push(chunk);
    }
    return parseExportArchive(Buffer.concat(chunks));
  }

  return { readRemainder, cancelExport: () => archive.return() };
}

function selectOpenTransactions() {
  return api
    .db('pg_stat_activity')
    .whereRaw('datname = current_database()')
    .where({ state: 'idle in transaction' });
}

test('includes no photo by default', async () => {
  const { files } = await downloadExport(api);

  expect(Object.keys(files)).toEqual([
    'datapackage.json',
    'prompts.csv',
    'participants.csv',
    'deleted_participants.csv',
  ]);
});

test('includes the stored photo at the path in photo_file', async () => {
  const { files, tables } = await downloadExport(api, { includePhotos: true });

  expect(files[tables['prompts.csv'][0].photo_file]).toEqual(
    await api.photoStorage.readPhoto(photoKey)
  );
});

test.each([16, 17])('includes all of %i photos, which are read 16 at a time', async photoCount => {
  await answerPrompts(api, participant, photoCount - 1, { photoKey });

  const { files } = await downloadExport(api, { includePhotos: true });

  expect(Object.keys(files).filter(name => name.endsWith('.jpg'))).toHaveLength(photoCount);
});

test('omits a photo that belongs to no response', async () => {
  await uploadPhoto(api, participant);

  const { files } = await downloadExport(api, { includePhotos: true });

  expect(Object.keys(files).filter(name => name.endsWith('.jpg'))).toEqual([photoFile]);
});

test('lists a photo whose file is missing', async () => {
  await api.photoStorage.deletePhoto(photoKey);

  const { files } = await downloadExport(api, { includePhotos: true });

  expect(files['missing_photos.txt'].toString()).toBe(`${photoFile}\n`);
});

test('ignores a change that is committed during the export', async () => {
  const { readRemainder } = await startExport();

  await participant.post('/withdraw', { deleteData: false });

  const { tables } = await readRemainder();
  expect(tables['participants.csv']).toMatchObject([{ status: 'active' }]);
});

test('ends its transaction when the download is cancelled', async () => {
  const { cancelExport } = await startExport();

  await cancelExport();

  expect(await selectOpenTransactions()).toEqual([]);
});

test('fails when its database connection is terminated', async () => {
  const { readRemainder } = await startExport();

  await selectOpenTransactions().select(api.db.raw('pg_terminate_backend(pid, 10000)'));

  await expect(readRemainder()).rejects.toThrow(/terminat|not queryable/);
});

test('aborts the download when a photo cannot be read', async () => {
  jest.spyOn(api.photoStorage, 'readPhoto').mockRejectedValue(new Error('EIO'));

  await expect(downloadExport(api, { includePhotos: true })).rejects.toThrow(/aborted|hang up/i);
});

test('records an audit event', async () => {
  await downloadExport(api, { countryCode: 'DE', includePhotos: true });

  const auditEvents = await api.db('auditEvents').where({ action: 'exported' });

  expect(auditEvents).toMatchObject([{ countryCode: 'DE', details: { includePhotos: true } }]);
});
