import { downloadExport } from '../../controllers/admin/export.controller.js';
import { booleanSchema, defineObject } from '../../schemas/common.js';

export async function registerExportRoutes(app) {
  app.get('/admin/export', {
    schema: {
      tags: ['Team: export'],
      summary: 'Download the study data and its codebook as a ZIP archive',
      querystring: defineObject({}, { includePhotos: { ...booleanSchema, default: false } }),
    },
    // Fastify's automatic HEAD route would build the whole archive and discard it.
    exposeHeadRoute: false,
    handler: downloadExport,
  });
}
