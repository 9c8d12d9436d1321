import { jest } from '@jest/globals';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@nosenote/domain';
import {
  createTeamMember,
  openTeamSession,
  PASSWORD,
  postSignIn,
  signInTeamMember,
} from '../../support/teamMembers.js';
import { setUpTestApi, START_TIME } from '../../support/testApi.js';

const EMAIL = 'dana@lab.example';
const NEW_PASSWORD = 'a different password';

const api = setUpTestApi();
let member;

beforeEach(async () => {
  member = await signInTeamMember(api, { email: EMAIL });
});

function postWrongPasswords(email, attemptCount) {
  const credentials = { email, password: 'wrong' };
  return Promise.all(Array.from({ length: attemptCount }, () => postSignIn(api, credentials)));
}

describe('sign-in', () => {
  test('sets a cookie that scripts and other sites cannot use', async () => {
    jest.replaceProperty(api.config, 'isCookieSecure', true);

    const result = await postSignIn(api, { email: EMAIL });

    expect(result.headers['set-cookie'][0]).toMatch(
      /; Max-Age=43200; Path=\/admin; HttpOnly; Secure; SameSite=Strict$/
    );
  });

  test.each([' Dana@Lab.Example ', 'Dana <dana@lab.example>'])('accepts "%s"', async email => {
    const result = await postSignIn(api, { email });

    expect(result.status).toBe(200);
  });

  test('accepts a password in another Unicode normalization form', async () => {
    const { email } = await createTeamMember(api, { password: 'crème brûlée 42' });

    const result = await postSignIn(api, { email, password: 'crème brûlée 42'.normalize('NFD') });

    expect(result.status).toBe(200);
  });

  test('answers an unknown address like a wrong password', async () => {
    const [knownResult] = await postWrongPasswords(EMAIL, 1);
    const [unknownResult] = await postWrongPasswords('unknown@lab.example', 1);

    expect(knownResult.body.code).toBe('invalid_credentials');
    expect(unknownResult.body).toEqual(knownResult.body);
  });

  test.each([EMAIL, 'unknown@lab.example'])('allows %s 5 concurrent attempts', async email => {
    const results = await postWrongPasswords(email, 7);

    expect(results.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429]);
  });

  test('refuses the right password after 5 wrong ones', async () => {
    await postWrongPasswords(EMAIL, 5);

    const result = await postSignIn(api, { email: EMAIL });

    expect(result).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
  });

  test('accepts the right password 15 minutes after the limit', async () => {
    await postWrongPasswords(EMAIL, 5);
    api.clock.advanceBy(15 * MS_PER_MINUTE);

    const result = await postSignIn(api, { email: EMAIL });

    expect(result.status).toBe(200);
  });

  test('logs no credential', () => {
    const [, sessionToken] = member.cookie.split('=');

    expect(api.logLines.join()).toContain('/admin/sign-in');
    expect(api.logLines.join()).not.toMatch(new RegExp(`${EMAIL}|${PASSWORD}|${sessionToken}`));
  });
});

describe('session', () => {
  test('returns the current member without the password hash', async () => {
    const result = await member.get('/admin/me');

    expect(result.body).toEqual({
      id: member.id,
      email: EMAIL,
      role: 'admin',
      countryCodes: [],
      isActive: true,
      createdAt: START_TIME,
    });
  });

  test('expires after 12 hours', async () => {
    api.clock.advanceBy(12 * MS_PER_HOUR);

    expect((await member.get('/admin/me')).status).toBe(401);
  });

  test('ends on the server at sign-out', async () => {
    await member.post('/admin/sign-out');

    expect((await member.get('/admin/me')).status).toBe(401);
  });
});

describe('password change', () => {
  function putPassword(fields) {
    const body = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...fields };
    return member.put('/admin/me/password', body);
  }

  test.each([
    [NEW_PASSWORD, 200],
    [PASSWORD, 401],
  ])('makes a sign-in with "%s" return %i', async (password, expectedStatus) => {
    await putPassword();

    expect((await postSignIn(api, { email: EMAIL, password })).status).toBe(expectedStatus);
  });

  test('ends only the other sessions', async () => {
    const otherSession = await openTeamSession(api, { email: EMAIL });

    await putPassword();

    expect((await otherSession.get('/admin/me')).status).toBe(401);
    expect((await member.get('/admin/me')).status).toBe(200);
  });

  test.each([
    ['wrong_password', { currentPassword: 'wrong' }],
    ['password_too_short', { newPassword: 'a'.repeat(11) }],
    ['password_too_long', { newPassword: 'я'.repeat(37) }],
  ])('returns %s', async (expectedCode, fields) => {
    const result = await putPassword(fields);

    expect(result.body.code).toBe(expectedCode);
  });
});
