import { parseEmailAddress } from '@nosenote/domain';
import {
  findTeamMember,
  insertTeamMember,
  lockTeamMembers,
  updateTeamMember,
} from '../db/teamMembers.js';
import { deleteTeamMemberSessions } from '../db/teamSessions.js';
import { HttpError, NotFoundError } from '../httpError.js';
import { recordAuditEvent } from './audit.js';
import { assertCountryExists } from './countries.js';
import { clearPasswordAttempts, hashPassword, verifyPassword } from './passwords.js';

/** Validates a member's fields and returns them as stored. `id` is absent for a new member. */
async function normalizeMemberFields(trx, { id, role, countryCodes, ...fields }) {
  const email = parseEmailAddress(fields.email);
  if (!email) throw new HttpError(400, 'invalid_email', 'email must be one email address');
  const emailOwner = await findTeamMember(trx, { email });
  if (emailOwner && emailOwner.id !== id) {
    throw new HttpError(409, 'email_taken', 'email already belongs to a team member');
  }
  countryCodes.forEach(assertCountryExists);
  return { email, role, countryCodes: role === 'admin' ? [] : [...new Set(countryCodes)].sort() };
}

function buildMemberEvent(action, { email, role, countryCodes, isActive }) {
  return { action, details: { email, role, countryCodes, isActive } };
}

/** `admin` is null on the command line, where the audit log names the new member as the actor. */
export async function addTeamMember({ db, clock }, admin, { password, ...fields }) {
  const passwordHash = await hashPassword(password);
  return db.transaction(async trx => {
    await lockTeamMembers(trx);
    const teamMember = await insertTeamMember(trx, {
      ...(await normalizeMemberFields(trx, fields)),
      passwordHash,
      createdAt: clock.getNow(),
    });
    const auditEvent = buildMemberEvent('member_added', teamMember);
    await recordAuditEvent({ db: trx, clock }, admin ?? teamMember, auditEvent);
    return teamMember;
  });
}

export function changeTeamMember({ db, clock }, admin, { id, ...changes }) {
  return db.transaction(async trx => {
    // Without the lock, two admins could each remove the other and leave none.
    await lockTeamMembers(trx);
    const previous = await findTeamMember(trx, { id });
    if (!previous) throw new NotFoundError('Team member', id);

    const teamMember = await updateTeamMember(trx, id, {
      ...(await normalizeMemberFields(trx, { ...previous, ...changes })),
      isActive: changes.isActive ?? previous.isActive,
    });
    const remainingAdmin = await findTeamMember(trx, { role: 'admin', isActive: true });
    if (!remainingAdmin) {
      throw new HttpError(409, 'last_admin', `Team member ${id} is the last active admin`);
    }
    if (!teamMember.isActive) await deleteTeamMemberSessions(trx, id);
    const auditEvent = buildMemberEvent('member_changed', teamMember);
    await recordAuditEvent({ db: trx, clock }, admin, auditEvent);
    return teamMember;
  });
}

/** Sets a member's password, ends their sessions and lifts their attempt limit. */
export async function resetPassword({ config, db, clock }, admin, { id, password }) {
  const passwordHash = await hashPassword(password);
  await db.transaction(async trx => {
    const teamMember = await updateTeamMember(trx, id, { passwordHash });
    if (!teamMember) throw new NotFoundError('Team member', id);
    await deleteTeamMemberSessions(trx, id);
    await clearPasswordAttempts({ config, db: trx }, teamMember.email);
    const auditEvent = { action: 'password_reset', details: { email: teamMember.email } };
    await recordAuditEvent({ db: trx, clock }, admin, auditEvent);
  });
}

/** Changes the member's own password and ends every session but the one with `tokenHash`. */
export async function changePassword(
  context,
  teamMember,
  { currentPassword, newPassword, tokenHash }
) {
  const passwordHash = await hashPassword(newPassword);
  const isMatch = await verifyPassword(context, { ...teamMember, password: currentPassword });
  if (!isMatch) throw new HttpError(400, 'wrong_password', 'currentPassword does not match');

  const { db, clock } = context;
  await db.transaction(async trx => {
    await updateTeamMember(trx, teamMember.id, { passwordHash });
    await deleteTeamMemberSessions(trx, teamMember.id, tokenHash);
    await recordAuditEvent({ db: trx, clock }, teamMember, { action: 'password_changed' });
  });
}
