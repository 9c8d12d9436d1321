import { fetchAuditEventPage } from '../../db/auditEvents.js';

export async function getAuditEvents(request) {
  const { db } = request.server.context;
  const { rows, nextCursor } = await fetchAuditEventPage(db, request.scope, request.query);
  return { auditEvents: rows, nextCursor };
}
