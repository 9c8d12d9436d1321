import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createTeamMember, PASSWORD, postSignIn } from '../support/teamMembers.js';
import { setUpTestApi } from '../support/testApi.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/createAdmin.js', import.meta.url));
const EMAIL = 'first@lab.example';

const api = setUpTestApi();

function runCreateAdmin(scriptArguments, input) {
  const env = { ...process.env, DATABASE_URL: api.config.databaseUrl };
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      [SCRIPT_PATH, ...scriptArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: child.exitCode, stderr })
    );
    child.stdin.end(input);
  });
}

test.each([
  ['two piped lines', [], `${EMAIL}\r\n${PASSWORD}\r\n`],
  ['an argument with a piped password', [EMAIL], PASSWORD],
])('creates an admin from %s', async (description, scriptArguments, input) => {
  await runCreateAdmin(scriptArguments, input);

  const result = await postSignIn(api, { email: EMAIL });

  expect(result.body).toMatchObject({ email: EMAIL, role: 'admin' });
});

test('refuses a password as an argument', async () => {
  const result = await runCreateAdmin([EMAIL, PASSWORD], '');

  expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('standard input') });
});

test('names the cause when the email address is taken', async () => {
  await createTeamMember(api, { email: EMAIL });

  const result = await runCreateAdmin([EMAIL], PASSWORD);

  expect(result).toEqual({ exitCode: 1, stderr: 'email already belongs to a team member\n' });
});
