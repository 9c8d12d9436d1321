import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import dotenv from 'dotenv';
import { ConfigError, readDatabaseUrl } from '../src/config.js';
import { connectDatabase } from '../src/db/connection.js';
import { assertDatabaseIsMigrated } from '../src/db/startupChecks.js';
import { HttpError } from '../src/httpError.js';
import { runEntryPoint } from '../src/processLifecycle.js';
import { addTeamMember } from '../src/services/teamMembers.js';

const USAGE = 'Usage: npm run create-admin [email]. The password is read from standard input.';

function createLineReader() {
  let isEchoEnabled = true;
  const output = new Writable({
    write(chunk, encoding, callback) {
      if (isEchoEnabled) process.stdout.write(chunk);
      callback();
    },
  });
  const readline = createInterface({ input: process.stdin, output, terminal: process.stdin.isTTY });
  // Unlike question(), the iterator keeps piped lines that arrive before they are requested.
  const lines = readline[Symbol.asyncIterator]();

  async function readLine(label, { isSecret = false } = {}) {
    readline.setPrompt(`${label}: `);
    readline.prompt();
    isEchoEnabled = !isSecret;
    const { value, done } = await lines.next();
    isEchoEnabled = true;
    if (isSecret || !process.stdin.isTTY) process.stdout.write('\n');
    if (done) throw new ConfigError(`Standard input ended before the line "${label}"`);
    return value;
  }

  return { readLine, closeReader: () => readline.close() };
}

/** The password is not an argument, because the shell history and the process list show those. */
async function readCredentials([emailArgument, ...otherArguments]) {
  if (otherArguments.length > 0) throw new ConfigError(USAGE);
  const { readLine, closeReader } = createLineReader();
  const email = emailArgument ?? (await readLine('Email'));
  const password = await readLine('Password', { isSecret: true });
  if (process.stdin.isTTY && password !== (await readLine('Password again', { isSecret: true }))) {
    throw new ConfigError('The two passwords differ');
  }
  closeReader();
  return { email, password };
}

await runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  const db = connectDatabase(readDatabaseUrl(process.env));
  await assertDatabaseIsMigrated(db);
  const context = { db, clock: { getNow: () => new Date() } };
  const credentials = await readCredentials(process.argv.slice(2));
  try {
    const fields = { ...credentials, role: 'admin', countryCodes: [] };
    const admin = await addTeamMember(context, null, fields);
    console.log(`Created the admin ${admin.email}`);
  } catch (error) {
    throw error instanceof HttpError ? new ConfigError(error.message) : error;
  } finally {
    await db.destroy();
  }
});
