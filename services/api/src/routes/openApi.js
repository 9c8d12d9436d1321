import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { TEAM_SESSION_COOKIE } from '../middleware/teamAuth.js';

const DESCRIPTION = `An error is \`{ code, message }\`. Besides the listed errors, any call can return 400
\`validation_failed\` or 429 \`too_many_requests\` with a Retry-After header, and a participant's
call can return 401 \`invalid_access_token\` or \`device_moved\`.`;

/** Serves the reference at /docs, generated from the schemas of the routes registered later. */
export async function registerOpenApi(app, version) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nosenote API', version, description: DESCRIPTION },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          teamSession: { type: 'apiKey', in: 'cookie', name: TEAM_SESSION_COOKIE },
        },
      },
    },
  });
  await app.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Nosenote API' } });
}
