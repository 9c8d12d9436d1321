import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { PRODUCTION_ENVIRONMENT } from '../support/productionEnvironment.js';
import { createTemporaryStorage } from '../support/temporaryStorage.js';

const SERVER_SCRIPT = fileURLToPath(new URL('../../src/index.js', import.meta.url));
const MIGRATE_SCRIPT = fileURLToPath(new URL('../../scripts/migrate.js', import.meta.url));
let storage;
let child;

beforeEach(async () => {
  storage = await createTemporaryStorage();
});

afterEach(async () => {
  child.kill('SIGKILL');
  await storage.removeStorage();
});

function spawnScript(scriptPath, overrides) {
  const { databaseUrl, photoDirectory } = storage;
  const env = {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
    ...overrides,
  };
  // The working directory has no .env file.
  child = spawn(process.execPath, [scriptPath], { env, cwd: photoDirectory });
}

async function runScript(scriptPath, overrides) {
  spawnScript(scriptPath, overrides);
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { exitCode, stderr };
}

function waitForLogLine(pattern) {
  return new Promise(resolve => {
    createInterface({ input: child.stdout }).on('line', line => {
      if (pattern.test(line)) resolve(line.match(pattern)[0]);
    });
  });
}

async function startServer() {
  await runScript(MIGRATE_SCRIPT);
  spawnScript(SERVER_SCRIPT);
  return waitForLogLine(/http:\/\/127\.0\.0\.1:\d+/);
}

test.each([
  [{ HASH_SECRET: '' }, /^HASH_SECRET is not set\n$/],
  [{ PHOTO_DIRECTORY: 'missing' }, /^PHOTO_DIRECTORY missing is not writable/],
])('refuses to start with %j', async (overrides, expectedMessage) => {
  const result = await runScript(SERVER_SCRIPT, overrides);

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringMatching(expectedMessage) });
});

test('refuses to start with pending migrations', async () => {
  const result = await runScript(SERVER_SCRIPT);

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('npm run migrate') });
});

test('has no development routes', async () => {
  const url = await startServer();

  const response = await fetch(`${url}/dev/sms`);

  expect(response.status).toBe(404);
});

test('finishes a running request before it exits on SIGTERM', async () => {
  const url = await startServer();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const runningRequest = request(`${url}/auth/refresh`, { method: 'POST', headers });
  await once(runningRequest, 'continue');
  const exitPromise = once(child, 'exit');

  child.kill('SIGTERM');
  await waitForLogLine(/Shutting down/);
  runningRequest.end(JSON.stringify({ refreshToken: 'unknown' }));

  const [response] = await once(runningRequest, 'response');
  expect(await text(response)).toContain('invalid_refresh_token');
  expect(await exitPromise).toEqual([0, null]);
});
