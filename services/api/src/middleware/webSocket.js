import websocket from '@fastify/websocket';

// A client sends only its heartbeat.
const MAX_CLIENT_MESSAGE_BYTES = 1024;

/** Register on the root instance before any route: its hooks close every refused upgrade. */
export async function registerWebSocket(app) {
  await app.register(websocket, { options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES } });
}
