import { once } from 'node:events';
import { createServer } from 'node:http';
import { createKannelSmsGateway } from '../../src/gateways/kannelSmsGateway.js';

const sms = { to: '+972501234567', text: 'رمز 012345 & more' };
let server;

async function startSmsbox(statusCode) {
  const requestUrls = [];
  server = createServer((request, response) => {
    requestUrls.push(new URL(request.url, 'http://localhost'));
    response.writeHead(statusCode, { connection: 'close' }).end(`Number ${sms.to}`);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const gateway = createKannelSmsGateway({
    url,
    username: 'user',
    password: 'secret',
    sender: 'Nosenote',
  });
  return { gateway, requestUrls };
}

afterEach(() => {
  server.close();
});

test('calls sendsms with UCS-2 coding', async () => {
  const { gateway, requestUrls } = await startSmsbox(202);

  await gateway.sendSms(sms);

  expect(requestUrls[0].pathname).toBe('/cgi-bin/sendsms');
  expect(Object.fromEntries(requestUrls[0].searchParams)).toEqual({
    ...sms,
    username: 'user',
    password: 'secret',
    from: 'Nosenote',
    charset: 'UTF-8',
    coding: '2',
  });
});

test('rejects with only the status when Kannel refuses the message', async () => {
  const { gateway } = await startSmsbox(403);

  await expect(gateway.sendSms(sms)).rejects.toThrow(
    /^Kannel answered with status 403, expected 202$/
  );
});
