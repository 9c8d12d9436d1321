import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { createConsentedParticipant } from '../support/participants.js';
import { createJpeg, postPhoto } from '../support/photos.js';
import { setUpTestApi } from '../support/testApi.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const api = setUpTestApi();
let participant;

beforeEach(async () => {
  participant = await createConsentedParticipant(api);
});

async function createPaddedJpeg(megabytes) {
  return Buffer.concat([await createJpeg()], megabytes * BYTES_PER_MEGABYTE);
}

/** Sends the start of a file, and resolves to the open request once the server has parsed it. */
async function startUpload(firstChunk) {
  const headers = {
    authorization: `Bearer ${participant.accessToken}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const clientRequest = request(`${api.url}/photos`, { method: 'POST', headers, agent: false });
  clientRequest.write('--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n');
  clientRequest.write(firstChunk);
  const [serverRequest] = await once(api.app.server, 'request');
  const isReceived = () => serverRequest.socket.bytesRead === clientRequest.socket.bytesWritten;
  while (!isReceived() || serverRequest.readableLength > 0) {
    await setImmediate();
  }
  return clientRequest;
}

test('accepts a 10 MB JPEG', async () => {
  const result = await postPhoto(api, participant, await createPaddedJpeg(10));

  expect(result.status).toBe(201);
});

test.each([
  ['11 MB', () => createPaddedJpeg(11)],
  ['50.4 megapixels', () => createJpeg({ width: 8400, height: 6000 })],
])('rejects a JPEG of %s', async (description, createUpload) => {
  const result = await postPhoto(api, participant, await createUpload());

  expect(result).toMatchObject({ status: 413, body: { code: 'photo_too_large' } });
});

test('rejects an upload whose bytes after 10 MB start a new chunk', async () => {
  const clientRequest = await startUpload(await createPaddedJpeg(10));

  clientRequest.end('excess bytes\r\n--b--\r\n');

  const [response] = await once(clientRequest, 'response');
  expect(await json(response)).toMatchObject({ code: 'photo_too_large' });
});
