import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setUpTestApi } from '../support/testApi.js';

const INDEX_HTML = '<!doctype html><title>Console</title>';

const api = setUpTestApi();
let parentDirectory;

beforeAll(async () => {
  parentDirectory = await mkdtemp(path.join(os.tmpdir(), 'nosenote-console-'));
  await mkdir(path.join(parentDirectory, 'dist/assets'), { recursive: true });
  await writeFile(path.join(parentDirectory, 'dist/index.html'), INDEX_HTML);
  await writeFile(path.join(parentDirectory, 'dist/assets/index-1a2b.js'), 'export {};');
  await writeFile(path.join(parentDirectory, 'private.txt'), 'private');
  api.config.consoleDirectory = path.join(parentDirectory, 'dist');
});

afterAll(() => rm(parentDirectory, { recursive: true }));

test.each(['/console/', '/console/participants/12ab?country=DE'])(
  'serves index.html for %s',
  async url => {
    const result = await api.http.get(url);

    expect(result.text).toBe(INDEX_HTML);
  }
);

test('redirects /console to /console/', async () => {
  const result = await api.http.get('/console');

  expect(result.headers.location).toBe('/console/');
});

test.each([
  ['/console/', 'public, max-age=0'],
  ['/console/assets/index-1a2b.js', 'public, max-age=31536000, immutable'],
])('serves %s with Cache-Control "%s"', async (url, expectedHeader) => {
  const result = await api.http.get(url);

  expect(result.headers['cache-control']).toBe(expectedHeader);
});

test('returns 404 for a missing asset', async () => {
  const result = await api.http.get('/console/assets/index-outdated.js');

  expect(result.status).toBe(404);
});

test('refuses a path outside consoleDirectory', async () => {
  const result = await api.http.get('/console/..%2Fprivate.txt');

  expect(result.status).toBe(403);
});
