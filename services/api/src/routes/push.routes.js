import { HttpError } from '../httpError.js';
import { defineError } from '../schemas/common.js';
import { createPushDispatcher } from '../services/pushDispatcher.js';

const DESCRIPTION = `The server sends \`{"type":"plan_refresh"}\` and
\`{"type":"contact_reply","threadId":…}\`, and answers \`{"type":"ping"}\` with \`{"type":"pong"}\`.
Messages are not stored, so a client must sync after each reconnect.`;

function rejectPlainRequest() {
  throw new HttpError(426, 'upgrade_required', 'GET /push requires a WebSocket upgrade');
}

export async function registerPushRoutes(app) {
  const pushDispatcher = createPushDispatcher(app.context);
  app.addHook('preClose', pushDispatcher.stopListening);

  app.get('/push', {
    schema: {
      tags: ['Push'],
      summary: 'Receive push messages over a WebSocket',
      description: DESCRIPTION,
      response: { 426: defineError('upgrade_required') },
    },
    preHandler: pushDispatcher.startListening,
    handler: rejectPlainRequest,
    wsHandler: (socket, { participant, session }) =>
      pushDispatcher.addSocket(socket, { participantId: participant.id, sessionId: session.id }),
  });
}
