export const HEARTBEAT_INTERVAL_MS = 30_000;

const PING_MESSAGE = JSON.stringify({ type: 'ping' });
const PONG_MESSAGE = JSON.stringify({ type: 'pong' });

/**
 * Terminates `socket` when a ping frame is unanswered after one interval. React Native cannot send
 * ping frames, so the client's own heartbeat is a JSON message, which is answered here too.
 */
export function startHeartbeat(socket) {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
      return;
    }
    isPongPending = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.on('message', data => {
    if (data.toString() === PING_MESSAGE) socket.send(PONG_MESSAGE);
  });
  socket.on('close', () => clearInterval(timer));
}
