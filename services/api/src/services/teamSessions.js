import { parseEmailAddress } from '@nosenote/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { findTeamMember } from '../db/teamMembers.js';
import { insertTeamSession } from '../db/teamSessions.js';
import { HttpError } from '../httpError.js';
import { recordAuditEvent } from './audit.js';
import { verifyPassword } from './passwords.js';
import { createRandomToken, hashRandomToken } from './tokens.js';

export const TEAM_SESSION_LIFETIME_SECONDS = 12 * 60 * 60;

async function findMemberByCredentials(context, credentials) {
  const email = parseEmailAddress(credentials.email);
  if (!email) return null;
  const teamMember = await findTeamMember(context.db, { email, isActive: true });
  const isMatch = await verifyPassword(context, {
    email,
    password: credentials.password,
    passwordHash: teamMember?.passwordHash,
  });
  return isMatch ? teamMember : null;
}

/** Exchanges `{ email, password }` for `{ teamMember, sessionToken }`. */
export async function createTeamSession(context, credentials) {
  const { db, clock } = context;
  const teamMember = await findMemberByCredentials(context, credentials);
  if (!teamMember) {
    throw new HttpError(401, 'invalid_credentials', 'email and password match no active member');
  }

  const sessionToken = createRandomToken();
  await db.transaction(async trx => {
    await insertTeamSession(trx, {
      tokenHash: hashRandomToken(sessionToken),
      teamMemberId: teamMember.id,
      expiresAt: addSeconds(clock.getNow(), TEAM_SESSION_LIFETIME_SECONDS),
    });
    await recordAuditEvent({ db: trx, clock }, teamMember, { action: 'signed_in' });
  });
  return { teamMember, sessionToken };
}
