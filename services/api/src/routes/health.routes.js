import { checkHealth } from '../controllers/health.controller.js';
import { defineError, noContentSchema } from '../schemas/common.js';

export async function registerHealthRoutes(app) {
  app.get('/health', {
    schema: {
      tags: ['Health'],
      summary: 'Check that the API reaches its database',
      response: { 204: noContentSchema, 503: defineError('database_unavailable') },
    },
    handler: checkHealth,
  });
}
