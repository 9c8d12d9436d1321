import { parseExportArchive } from './exportArchive.js';
import { signInTeamMember } from './teamMembers.js';

/** Downloads the export as an admin and returns it parsed. */
export async function downloadExport(api, query = {}) {
  const admin = await signInTeamMember(api);
  const result = await admin.get('/admin/export').query(query).responseType('blob').expect(200);
  return parseExportArchive(result.body);
}
