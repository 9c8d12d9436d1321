import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setUpTestApi } from '../support/testApi.js';

const UPGRADE_HEADERS = [
  'Host: localhost',
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
];

const api = setUpTestApi();
let socket;

afterEach(() => {
  socket.destroy();
});

test.each([
  ['/push', 401],
  ['/unknown', 404],
  ['/%zz', 400],
])('closes the connection after refusing an upgrade of %s with %i', async (url, status) => {
  socket = connect(new URL(api.url).port, '127.0.0.1');
  socket.write(`GET ${url} HTTP/1.1\r\n${UPGRADE_HEADERS.join('\r\n')}\r\n\r\n`);

  // text() resolves only when the server closes the connection.
  expect(await text(socket)).toMatch(`HTTP/1.1 ${status}`);
});
