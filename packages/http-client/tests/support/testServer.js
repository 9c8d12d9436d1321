import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { API_VERSION_HEADER } from '@nosenote/domain';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/**
 * Starts an HTTP server on loopback. `handlers` maps a route, such as 'GET /plan', to a function of
 * the Node response and the recorded request `{ route, token, headers, body }`.
 */
export async function startTestServer(handlers) {
  const requests = [];
  const server = createServer(async (incomingMessage, response) => {
    const { method, url, headers } = incomingMessage;
    const token = headers.authorization?.replace('Bearer ', '');
    const request = {
      route: `${method} ${url}`,
      token,
      headers,
      body: await text(incomingMessage),
    };
    requests.push(request);
    await handlers[request.route](response, request);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    listRequests: route => requests.filter(request => request.route === route),
  };
}

export function replyAsApi(status, body, headers) {
  return response => {
    response.writeHead(status, {
      [API_VERSION_HEADER]: '1',
      'content-type': 'application/json',
      ...headers,
    });
    response.end(JSON.stringify(body));
  };
}

export function replyAsProxy(status) {
  return response => response.writeHead(status).end('<html></html>');
}

export function withholdReply() {}
