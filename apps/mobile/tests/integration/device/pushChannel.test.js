import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { createPushChannel } from '../../../src/device/pushChannel';

const HEARTBEAT_INTERVAL_MS = 45_000;
const REPLY_TIMEOUT_MS = 15_000;

let server;
let channel;
let clientSockets;
let getAccessToken;

class RecordedWebSocket extends WebSocket {
  constructor(...args) {
    super(...args);
    clientSockets.push(this);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  clientSockets = [];
  getAccessToken = jest.fn(async () => `token-${getAccessToken.mock.calls.length}`);
  channel = createPushChannel({
    url: `ws://127.0.0.1:${server.address().port}/push`,
    getAccessToken,
    WebSocket: RecordedWebSocket,
  });
});

afterEach(async () => {
  channel.unregister();
  server.clients.forEach(serverSocket => serverSocket.terminate());
  await new Promise(resolve => server.close(resolve));
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Sends `message` and resolves to the next message that the channel passes to its handlers. */
function deliverMessage(serverSocket, message = { type: 'plan_refresh' }) {
  serverSocket.send(JSON.stringify(message));
  return new Promise(resolve => channel.onMessage(resolve));
}

async function waitForConnection(startConnecting = channel.register) {
  const connection = once(server, 'connection');
  startConnecting();
  const [serverSocket, request] = await connection;
  await deliverMessage(serverSocket);
  return { serverSocket, request };
}

async function reconnectAfterServerClose() {
  const { serverSocket } = await waitForConnection();
  serverSocket.terminate();
  await once(clientSockets[0], 'close');
  return waitForConnection(() => jest.advanceTimersByTime(2000));
}

test('sends the access token in the Authorization header', async () => {
  const { request } = await waitForConnection();

  expect(request.headers.authorization).toBe('Bearer token-1');
});

test('passes every message but a pong to the handlers', async () => {
  const { serverSocket } = await waitForConnection();
  serverSocket.send('{"type":"pong"}');

  const message = await deliverMessage(serverSocket, { type: 'contact_reply', threadId: 'a' });

  expect(message).toEqual({ type: 'contact_reply', threadId: 'a' });
});

test('sends a ping after the heartbeat interval', async () => {
  const { serverSocket } = await waitForConnection();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  const [data] = await once(serverSocket, 'message');
  expect(JSON.parse(data)).toEqual({ type: 'ping' });
});

test('keeps a connection that answers a ping', async () => {
  const { serverSocket } = await waitForConnection();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  serverSocket.send('{"type":"pong"}');
  await once(clientSockets[0], 'message');

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(clientSockets[0].readyState).toBe(WebSocket.OPEN);
});

test('replaces a connection that does not answer a ping', async () => {
  await waitForConnection();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + 2000);

  expect(clientSockets).toHaveLength(2);
});

test('reconnects with a new token after the server closes the connection', async () => {
  const { request } = await reconnectAfterServerClose();

  expect(request.headers.authorization).toBe('Bearer token-2');
});

test('calls onReconnect for the second connection only', async () => {
  const handleReconnect = jest.fn();
  channel.onReconnect(handleReconnect);

  await reconnectAfterServerClose();

  expect(handleReconnect).toHaveBeenCalledTimes(1);
});

test('retries after the server refuses the handshake', async () => {
  jest.spyOn(server, 'shouldHandle').mockReturnValueOnce(false);
  channel.register();
  await new Promise(setImmediate);
  await new Promise(resolve => clientSockets[0].on('close', resolve));

  const { request } = await waitForConnection(() => jest.advanceTimersByTime(2000));

  expect(request.headers.authorization).toBe('Bearer token-2');
});

test('doubles the retry delay up to five minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.setSystemTime(0);
  const attemptSeconds = [];
  getAccessToken.mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('Network Error');
  });

  channel.register();
  await jest.advanceTimersByTimeAsync(900_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810]);
});

test('does not reconnect after unregister', async () => {
  const { serverSocket } = await waitForConnection();

  channel.unregister();
  await once(serverSocket, 'close');
  await jest.advanceTimersByTimeAsync(200_000);

  expect(clientSockets).toHaveLength(1);
});

test('opens one socket when it is registered again while a token is pending', async () => {
  channel.register();
  channel.unregister();

  await waitForConnection();

  expect(clientSockets).toHaveLength(1);
});
