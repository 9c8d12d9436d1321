import websocket from '@fastify/websocket';

// A client sends only its heartbeat.
const MAX_CLIENT_MESSAGE_BYTES = 1024;

/** Must precede the authentication hooks, or a refused upgrade leaves its TCP connection open. */
export async function registerWebSocket(app) {
  await app.register(websocket, { options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES } });
}
