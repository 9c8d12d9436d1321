import { getAuditEvents } from '../../controllers/admin/auditEvents.controller.js';
import { requireAdminRole } from '../../middleware/teamAuth.js';
import {
  allowNull,
  countryCodeSchema,
  dateTimeSchema,
  defineObject,
  integerSchema,
  stringSchema,
} from '../../schemas/common.js';
import { definePage, definePageQuery } from '../../schemas/paging.js';

const auditEventSchema = defineObject({
  id: integerSchema,
  createdAt: dateTimeSchema,
  teamMemberEmail: stringSchema,
  action: stringSchema,
  countryCode: allowNull(countryCodeSchema),
  details: { type: 'object', additionalProperties: true },
});

export async function registerAuditEventRoutes(app) {
  app.get('/admin/audit-events', {
    schema: {
      tags: ['Team: audit log (admins only)'],
      summary: 'List what the members did, newest first',
      querystring: definePageQuery(),
      response: { 200: definePage('auditEvents', auditEventSchema) },
    },
    onRequest: requireAdminRole,
    handler: getAuditEvents,
  });
}
