import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createTemporaryStorage } from './temporaryStorage.js';

const DEV_ENTRY_POINT = fileURLToPath(new URL('../../dev/index.js', import.meta.url));

function waitForPort(child) {
  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      const match = line.match(/^API listening on port (\d+)$/);
      if (match) resolve(Number(match[1]));
      if (line.startsWith('{"level"')) console.error(line);
    });
    child.once('exit', code =>
      reject(new Error(`The API exited with code ${code} before listening`))
    );
  });
}

/** Starts the dev entry point on a free loopback port, on existing storage. */
export async function spawnApiProcess({ databaseUrl, photoDirectory, seedParticipants = false }) {
  const child = spawn(process.execPath, [DEV_ENTRY_POINT], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      SEED_PARTICIPANTS: seedParticipants,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const url = `http://127.0.0.1:${await waitForPort(child)}`;
  return {
    url,
    async killProcess() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}

/** Starts the dev entry point on its own temporary storage, which `stopApi()` removes. */
export async function startApiProcess({ seedParticipants } = {}) {
  const { databaseUrl, photoDirectory, removeStorage } = await createTemporaryStorage();
  const apiProcess = await spawnApiProcess({ databaseUrl, photoDirectory, seedParticipants });
  return {
    url: apiProcess.url,
    databaseUrl,
    photoDirectory,
    async stopApi() {
      await apiProcess.killProcess();
      await removeStorage();
    },
  };
}
