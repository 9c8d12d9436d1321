import { randomUUID } from 'node:crypto';
import {
  createTeamMember,
  PASSWORD,
  postSignIn,
  signInTeamMember,
} from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';

const NEW_MEMBER = {
  email: 'noor@lab.example',
  password: PASSWORD,
  role: 'researcher',
  countryCodes: ['EG'],
};

const api = setUpTestApi();
let admin;
let researcher;

beforeEach(async () => {
  admin = await signInTeamMember(api, { email: 'admin@lab.example' });
  researcher = await signInTeamMember(api, { role: 'researcher', countryCodes: ['DE'] });
});

function putMember({ id }, changes) {
  return admin.put(`/admin/team-members/${id}`, changes);
}

test('adds a member who can sign in', async () => {
  await admin.post('/admin/team-members', { ...NEW_MEMBER, email: ' Noor@Lab.Example' });

  const result = await postSignIn(api, NEW_MEMBER);

  expect(result.body).toMatchObject({ email: 'noor@lab.example', countryCodes: ['EG'] });
});

test('stores a password as a bcrypt hash', async () => {
  const { id } = (await admin.post('/admin/team-members', NEW_MEMBER)).body;

  const { passwordHash } = await api.db('teamMembers').where({ id }).first();

  expect(passwordHash).toMatch(/^\$2b\$10\$.{53}$/);
});

test.each([
  ['email_taken', { email: 'ADMIN@lab.example' }],
  ['invalid_email', { email: 'a@lab.example, b@lab.example' }],
  ['invalid_country', { countryCodes: ['UK'] }],
  ['password_too_short', { password: 'short' }],
])('refuses a new member with %s', async (expectedCode, fields) => {
  const result = await admin.post('/admin/team-members', { ...NEW_MEMBER, ...fields });

  expect(result.body.code).toBe(expectedCode);
});

test('lists the members who can see the filtered country', async () => {
  await createTeamMember(api, NEW_MEMBER);

  const result = await admin.get('/admin/team-members?countryCode=EG');

  expect(result.body.teamMembers.map(({ email }) => email)).toEqual([
    admin.email,
    NEW_MEMBER.email,
  ]);
});

test('applies changed countries to a running session', async () => {
  await putMember(researcher, { countryCodes: ['JP', 'BR', 'JP'] });

  const result = await researcher.get('/admin/countries');

  expect(result.body.countries).toMatchObject([{ code: 'BR' }, { code: 'JP' }]);
});

test('clears the countries of a member who becomes an admin', async () => {
  const result = await putMember(researcher, { role: 'admin' });

  expect(result.body).toMatchObject({ role: 'admin', countryCodes: [] });
});

test('returns 404 for an unknown member', async () => {
  const result = await putMember({ id: randomUUID() }, { isActive: false });

  expect(result.status).toBe(404);
});

describe('deactivation', () => {
  beforeEach(() => putMember(researcher, { isActive: false }));

  test('ends the session at once', async () => {
    expect((await researcher.get('/admin/me')).status).toBe(401);
  });

  test('prevents sign-in', async () => {
    expect((await postSignIn(api, researcher)).body.code).toBe('invalid_credentials');
  });

  test('can be reversed', async () => {
    await putMember(researcher, { isActive: true });

    expect((await postSignIn(api, researcher)).status).toBe(200);
  });

  test('keeps the session ended after a reactivation', async () => {
    await putMember(researcher, { isActive: true });

    expect((await researcher.get('/admin/me')).status).toBe(401);
  });
});

describe('password reset', () => {
  const password = 'a temporary password';

  function resetPassword() {
    return admin.put(`/admin/team-members/${researcher.id}/password`, { password });
  }

  test("ends the member's session", async () => {
    await resetPassword();

    expect((await researcher.get('/admin/me')).status).toBe(401);
  });

  test('lets a member who reached the attempt limit sign in', async () => {
    const { email } = researcher;
    await Promise.all([1, 2, 3, 4, 5].map(() => postSignIn(api, { email, password: 'wrong' })));

    await resetPassword();

    expect((await postSignIn(api, { email, password })).status).toBe(200);
  });
});

describe('the last admin', () => {
  test.each([{ isActive: false }, { role: 'researcher' }])('cannot be set to %j', async changes => {
    const result = await putMember(admin, changes);

    expect(result.body.code).toBe('last_admin');
    expect((await admin.get('/admin/me')).body.role).toBe('admin');
  });

  test('remains when all admins demote themselves concurrently', async () => {
    const admins = [admin, await signInTeamMember(api), await signInTeamMember(api)];

    const results = await Promise.all(
      admins.map(member => member.put(`/admin/team-members/${member.id}`, { role: 'researcher' }))
    );

    expect(results.map(({ status }) => status).sort()).toEqual([200, 200, 409]);
  });
});
