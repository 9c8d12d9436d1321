import { fetchPage } from './paging.js';
import { applyCountryScope } from './scope.js';

export function insertAuditEvent(db, fields) {
  return db('auditEvents').insert(fields);
}

export function fetchAuditEventPage(db, scope, { cursor, limit }) {
  const query = db('auditEvents')
    .join('teamMembers', 'teamMembers.id', 'auditEvents.teamMemberId')
    .modify(applyCountryScope, scope, 'auditEvents.countryCode')
    .select('auditEvents.*', { teamMemberEmail: 'teamMembers.email' });
  return fetchPage(query, { sortColumns: ['auditEvents.id'], cursor, limit });
}
