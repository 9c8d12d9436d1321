import { buildOverview } from '../../services/overview.js';

export async function getOverview(request) {
  return buildOverview(request.server.context, request.scope);
}
