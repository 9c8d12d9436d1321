import { deleteTeamSession } from '../../db/teamSessions.js';
import { TEAM_SESSION_COOKIE } from '../../middleware/teamAuth.js';
import { changePassword } from '../../services/teamMembers.js';
import { createTeamSession, TEAM_SESSION_LIFETIME_SECONDS } from '../../services/teamSessions.js';

function buildCookieOptions({ config }) {
  return { path: '/admin', httpOnly: true, sameSite: 'strict', secure: config.isCookieSecure };
}

export async function signIn(request, reply) {
  const { context } = request.server;
  const { teamMember, sessionToken } = await createTeamSession(context, request.body);
  reply.setCookie(TEAM_SESSION_COOKIE, sessionToken, {
    ...buildCookieOptions(context),
    maxAge: TEAM_SESSION_LIFETIME_SECONDS,
  });
  return teamMember;
}

export async function signOut(request, reply) {
  const { context } = request.server;
  await deleteTeamSession(context.db, request.teamSession.tokenHash);
  return reply.clearCookie(TEAM_SESSION_COOKIE, buildCookieOptions(context)).code(204).send();
}

export async function getCurrentMember(request) {
  return request.teamMember;
}

export async function putOwnPassword(request, reply) {
  const { teamMember, teamSession, body, server } = request;
  await changePassword(server.context, teamMember, { ...body, tokenHash: teamSession.tokenHash });
  return reply.code(204).send();
}
