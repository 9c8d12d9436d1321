const HEARTBEAT_INTERVAL_MS = 45_000;
const REPLY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** The jitter spreads out the reconnections of all phones after a server restart. */
function getRetryDelayMs(failureCount) {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Keeps an authenticated WebSocket to `url` open between `register()` and `unregister()`. */
export function createPushChannel({ url, getAccessToken, WebSocket = globalThis.WebSocket }) {
  const messageHandlers = new Set();
  const reconnectHandlers = new Set();
  // Each `register()` makes a new value, so a token that arrives for an earlier one is discarded.
  let registration = null;
  let socket = null;
  let timer = null;
  let failureCount = 0;

  /** One timer is active at a time: the reply timeout, the next heartbeat or the next retry. */
  function replaceTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    // Android ignores `close()` on a socket that is still connecting.
    socket.onopen = event => event.target.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    closeSocket();
    replaceTimer(openSocket, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  // Android has no read timeout, so only a missing reply reveals a dead connection.
  function sendPing() {
    replaceTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function handleOpen() {
    replaceTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    if (failureCount > 0) reconnectHandlers.forEach(handler => handler());
  }

  function handleMessage(event) {
    // Resetting on open instead would remove the backoff for a server that accepts and then closes.
    failureCount = 0;
    replaceTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    const message = JSON.parse(event.data);
    if (message.type !== 'pong') messageHandlers.forEach(handler => handler(message));
  }

  async function openSocket() {
    const expectedRegistration = registration;
    const [tokenResult] = await Promise.allSettled([getAccessToken()]);
    if (registration !== expectedRegistration) return;
    if (tokenResult.status === 'rejected') {
      scheduleReconnect();
      return;
    }
    socket = new WebSocket(url, [], { headers: { Authorization: `Bearer ${tokenResult.value}` } });
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    // Every error event is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = scheduleReconnect;
    replaceTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  return {
    register() {
      if (registration) return;
      registration = Symbol('registration');
      failureCount = 0;
      openSocket();
    },
    unregister() {
      registration = null;
      closeSocket();
    },
    onMessage: handler => addHandler(messageHandlers, handler),
    onReconnect: handler => addHandler(reconnectHandlers, handler),
  };
}
