import cors from '@fastify/cors';
import { API_VERSION_HEADER } from '@nosenote/domain';

/** A browser cannot set a WebSocket's headers, so the preview sends its token as the subprotocol. */
function copySubprotocolToAuthorization({ headers }) {
  headers.authorization ??= `Bearer ${headers['sec-websocket-protocol']}`;
}

/** Lets the browser preview call the API from another port. Production has no such client. */
export async function registerPreviewAccess(app) {
  app.server.prependListener('upgrade', copySubprotocolToAuthorization);
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [API_VERSION_HEADER, 'retry-after'],
  });
}
