import { HttpError } from '../httpError.js';

export async function checkHealth(request, reply) {
  try {
    await request.server.context.db.raw('SELECT 1');
  } catch (error) {
    request.log.error({ err: error }, 'The health query failed');
    throw new HttpError(503, 'database_unavailable', 'PostgreSQL does not answer');
  }
  return reply.code(204).send();
}
