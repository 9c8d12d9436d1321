import { insertAuditEvent } from '../db/auditEvents.js';

/** Pass a transaction as `db` to commit the event together with the change that it describes. */
export async function recordAuditEvent(
  { db, clock },
  teamMember,
  { action, countryCode = null, details = {} }
) {
  await insertAuditEvent(db, {
    teamMemberId: teamMember.id,
    action,
    countryCode,
    details,
    createdAt: clock.getNow(),
  });
}
