import { createPushListener } from '../db/pushListener.js';
import { findParticipantBySessionId } from '../db/sessions.js';
import { startHeartbeat } from './socketHeartbeat.js';

const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Forwards published push messages to this process's WebSockets. A client syncs after each
 * reconnect, so a socket that may have missed a message is disconnected. Await `startListening()`
 * before each `addSocket()`: that also restores a lost LISTEN connection.
 */
export function createPushDispatcher({ config, db, log }) {
  const connectionsByParticipantId = new Map();

  async function sendToSession({ socket, sessionId }, message) {
    const participant = await findParticipantBySessionId(db, sessionId);
    if (!participant) {
      socket.close(SESSION_ENDED_CLOSE_CODE, 'signed_out');
    } else if (participant.movedAt) {
      // The old phone learns of the move from the 401 that its next GET /plan receives.
      socket.send(JSON.stringify({ type: 'plan_refresh' }));
      socket.close(SESSION_ENDED_CLOSE_CODE, 'device_moved');
    } else {
      socket.send(JSON.stringify(message));
    }
  }

  function dispatchMessage({ participantId, message }) {
    for (const connection of connectionsByParticipantId.get(participantId) ?? []) {
      sendToSession(connection, message).catch(error => {
        log.error({ err: error }, 'Sending a push message failed');
        connection.socket.terminate();
      });
    }
  }

  function terminateSockets() {
    for (const connections of connectionsByParticipantId.values()) {
      for (const { socket } of connections) socket.terminate();
    }
  }

  function addSocket(socket, { participantId, sessionId }) {
    const connection = { socket, sessionId };
    const connections = connectionsByParticipantId.get(participantId) ?? new Set();
    connectionsByParticipantId.set(participantId, connections.add(connection));
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) connectionsByParticipantId.delete(participantId);
    });
    startHeartbeat(socket);
  }

  const { startListening, stopListening } = createPushListener({
    databaseUrl: config.databaseUrl,
    log,
    onMessage: dispatchMessage,
    onDisconnect: terminateSockets,
  });
  return { startListening, stopListening, addSocket };
}
