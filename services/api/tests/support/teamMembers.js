import { seedTeamMembers } from '../../dev/seed/teamMembers.js';

export const PASSWORD = 'correct horse battery';

let teamMemberCount = 0;

/** Inserts a member with PASSWORD and returns the row. The default is an admin. */
export async function createTeamMember(api, fields = {}) {
  teamMemberCount += 1;
  const email = `member${teamMemberCount}@lab.example`;
  const login = { email, password: PASSWORD, role: 'admin', countryCodes: [], ...fields };
  const [teamMember] = await seedTeamMembers(api.db, api.clock.getNow(), [login]);
  return teamMember;
}

export function postSignIn(api, { email, password = PASSWORD }) {
  return api.http.post('/admin/sign-in').send({ email, password });
}

/** Signs in and returns the member with its `cookie` and `get`, `post`, `put` and `delete`. */
export async function openTeamSession(api, credentials) {
  const result = await postSignIn(api, credentials).expect(200);
  const [cookie] = result.headers['set-cookie'][0].split(';');
  const sendRequest = (method, url, body) => api.http[method](url).set({ cookie }).send(body);
  return {
    ...result.body,
    cookie,
    get: url => sendRequest('get', url),
    post: (url, body) => sendRequest('post', url, body),
    put: (url, body) => sendRequest('put', url, body),
    delete: url => sendRequest('delete', url),
  };
}

/** Creates a member and signs in. The session lasts 12 hours of the test's clock. */
export async function signInTeamMember(api, fields) {
  return openTeamSession(api, await createTeamMember(api, fields));
}
