import { buildScope } from '../db/scope.js';
import { findTeamMemberBySession } from '../db/teamSessions.js';
import { HttpError } from '../httpError.js';
import { hashRandomToken } from '../services/tokens.js';

export const TEAM_SESSION_COOKIE = 'nosenote_team_session';

/** Sets `request.teamMember` (the table row) and `request.teamSession` (`{ tokenHash }`). */
export async function authenticateTeamMember(request) {
  const { db, clock } = request.server.context;
  const tokenHash = hashRandomToken(request.cookies[TEAM_SESSION_COOKIE] ?? '');
  const teamMember = await findTeamMemberBySession(db, { tokenHash, now: clock.getNow() });
  if (!teamMember) {
    const message = `The cookie ${TEAM_SESSION_COOKIE} is missing, unknown or expired`;
    throw new HttpError(401, 'invalid_session', message);
  }
  request.teamMember = teamMember;
  request.teamSession = { tokenHash };
}

/** Sets `request.scope`. It must run after the query string is validated. */
export async function attachScope(request) {
  request.scope = buildScope(request.teamMember, request.query.countryCode);
}

export async function requireAdminRole(request) {
  const { role } = request.teamMember;
  if (role !== 'admin') throw new HttpError(403, 'admin_required', `role ${role} is not admin`);
}
