import { randomUUID } from 'node:crypto';
import { TEAM_SESSION_COOKIE } from '../../../src/middleware/teamAuth.js';
import { recordAdminRoutes } from '../../support/adminRoutes.js';
import { createActiveParticipant } from '../../support/participants.js';
import { setUpTestApi } from '../../support/testApi.js';

const adminRoutes = recordAdminRoutes();
const api = setUpTestApi();

async function listRoutesThatAccept(headers) {
  const acceptingRoutes = [];
  for (const route of adminRoutes) {
    const [method, urlPattern] = route.split(' ');
    const url = urlPattern.replace(/:\w+/g, randomUUID());
    const result = await api.http[method.toLowerCase()](url).set(headers);
    const isRefused = result.status === 401 && result.body.code === 'invalid_session';
    if (!isRefused) acceptingRoutes.push(route);
  }
  return acceptingRoutes;
}

test.each([
  ['no cookie', () => ({})],
  ["a participant's bearer token", token => ({ authorization: `Bearer ${token}` })],
  ["a participant's token as the cookie", token => ({ cookie: `${TEAM_SESSION_COOKIE}=${token}` })],
])('every /admin route but sign-in refuses %s', async (description, buildHeaders) => {
  const { accessToken } = await createActiveParticipant(api);

  const acceptingRoutes = await listRoutesThatAccept(buildHeaders(accessToken));

  expect(acceptingRoutes).toEqual(['POST /admin/sign-in']);
});
