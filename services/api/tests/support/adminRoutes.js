import { subscribe, unsubscribe } from 'node:diagnostics_channel';

/**
 * Returns an array that collects "METHOD /admin/path" for each /admin route that Fastify registers.
 * Call it before setUpTestApi(). HEAD routes are omitted, because each mirrors its GET route.
 */
export function recordAdminRoutes() {
  const routes = [];

  function addRouteHook({ fastify }) {
    fastify.addHook('onRoute', ({ method, url }) => {
      if (url.startsWith('/admin') && method !== 'HEAD') routes.push(`${method} ${url}`);
    });
  }

  beforeAll(() => subscribe('fastify.initialization', addRouteHook));
  afterAll(() => {
    unsubscribe('fastify.initialization', addRouteHook);
  });
  return routes;
}
