import { Readable } from 'node:stream';
import { generateExportArchive } from '../../export/exportArchive.js';
import { recordAuditEvent } from '../../services/audit.js';

export async function downloadExport(request, reply) {
  const { context } = request.server;
  const { countryCode, includePhotos } = request.query;
  const now = context.clock.getNow();
  await recordAuditEvent(context, request.teamMember, {
    action: 'exported',
    countryCode,
    details: { includePhotos },
  });

  const archive = generateExportArchive(context, { scope: request.scope, includePhotos, now });
  const [date] = now.toISOString().split('T');
  return reply
    .type('application/zip')
    .header(
      'content-disposition',
      `attachment; filename="nosenote-${countryCode ?? 'all'}-${date}.zip"`
    )
    .send(Readable.from(archive, { objectMode: false }));
}
