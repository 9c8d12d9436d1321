import { on, once } from 'node:events';
import { jest } from '@jest/globals';
import { MS_PER_MINUTE } from '@nosenote/domain';
import { WebSocket } from 'ws';
import { publishPushMessage } from '../../src/db/pushMessages.js';
import { HEARTBEAT_INTERVAL_MS } from '../../src/services/socketHeartbeat.js';
import { createActiveParticipant, signInParticipant } from '../support/participants.js';
import { signInTeamMember } from '../support/teamMembers.js';
import { setUpTestApi } from '../support/testApi.js';
import { buildMessage, createThread, postTeamReply } from '../support/threads.js';

const PLAN_REFRESH = { type: 'plan_refresh' };

const api = setUpTestApi();
const sockets = [];
let participant;

beforeEach(async () => {
  participant = await createActiveParticipant(api);
});

afterEach(() => {
  for (const socket of sockets.splice(0)) socket.terminate();
});

async function connectToPush({ accessToken }, options) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const socket = new WebSocket(`${api.url}/push`, { headers, ...options });
  const messageEvents = on(socket, 'message', { close: ['close'] });
  const closeCodePromise = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  sockets.push(socket);

  /** Resolves to the next message, or to null if the socket closes without another. */
  async function readMessage() {
    const { value, done } = await messageEvents.next();
    return done ? null : JSON.parse(value[0]);
  }

  return { socket, readMessage, waitForCloseCode: () => closeCodePromise };
}

function terminateListenConnection() {
  return api.db.raw(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'nosenote-push-listener'
  `);
}

test('refuses an invalid access token', async () => {
  await expect(connectToPush({ accessToken: 'invalid' })).rejects.toThrow('401');
});

test('returns 426 without an upgrade', async () => {
  const result = await participant.get('/push');

  expect(result.status).toBe(426);
});

test('sends contact_reply when the team replies', async () => {
  const thread = await createThread(participant);
  const client = await connectToPush(participant);

  await postTeamReply(await signInTeamMember(api), thread);

  expect(await client.readMessage()).toEqual({ type: 'contact_reply', threadId: thread.id });
});

test('sends nothing for a replayed reply', async () => {
  const thread = await createThread(participant);
  const admin = await signInTeamMember(api);
  const reply = buildMessage();
  const client = await connectToPush(participant);
  await postTeamReply(admin, thread, reply);
  await client.readMessage();

  await postTeamReply(admin, thread, reply);
  await publishPushMessage(api.db, participant.id, PLAN_REFRESH);

  expect(await client.readMessage()).toEqual(PLAN_REFRESH);
});

test("does not send another participant's message", async () => {
  const otherThread = await createThread(await createActiveParticipant(api));
  const client = await connectToPush(participant);

  await postTeamReply(await signInTeamMember(api), otherThread);
  await publishPushMessage(api.db, participant.id, PLAN_REFRESH);

  expect(await client.readMessage()).toEqual(PLAN_REFRESH);
});

test('sends a moved session one last plan_refresh', async () => {
  const client = await connectToPush(participant);
  const { phoneE164 } = participant;
  api.clock.advanceBy(MS_PER_MINUTE);

  await signInParticipant(api, { phoneE164, deviceId: 'second-device', confirmMove: true });

  expect(await client.readMessage()).toEqual(PLAN_REFRESH);
  expect(await client.readMessage()).toBeNull();
});

test('closes the socket of a signed-out session instead of sending', async () => {
  const client = await connectToPush(participant);
  await participant.post('/auth/sign-out');

  await publishPushMessage(api.db, participant.id, PLAN_REFRESH);

  expect(await client.readMessage()).toBeNull();
  expect(await client.waitForCloseCode()).toBe(4401);
});

test('closes a socket that sends an oversized message', async () => {
  const client = await connectToPush(participant);

  client.socket.send('a'.repeat(2000));

  expect(await client.waitForCloseCode()).toBe(1009);
});

describe('when PostgreSQL terminates the LISTEN connection', () => {
  test('closes the sockets', async () => {
    const client = await connectToPush(participant);

    await terminateListenConnection();

    expect(await client.readMessage()).toBeNull();
  });

  test('delivers again to a client that reconnects', async () => {
    const firstClient = await connectToPush(participant);
    await terminateListenConnection();
    await firstClient.waitForCloseCode();

    const secondClient = await connectToPush(participant);
    await publishPushMessage(api.db, participant.id, PLAN_REFRESH);

    expect(await secondClient.readMessage()).toEqual(PLAN_REFRESH);
  });
});

describe('heartbeat', () => {
  /** Connects and adds `runHeartbeat`, which is the callback of the server's interval timer. */
  async function connectWithManualHeartbeat(options) {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const client = await connectToPush(participant, options);
    const { calls } = setIntervalSpy.mock;
    const [runHeartbeat] = calls.find(([, intervalMs]) => intervalMs === HEARTBEAT_INTERVAL_MS);
    return { ...client, runHeartbeat };
  }

  function exchangePing(client) {
    client.socket.send(JSON.stringify({ type: 'ping' }));
    return client.readMessage();
  }

  test('answers a ping message with a pong message', async () => {
    const client = await connectToPush(participant);

    expect(await exchangePing(client)).toEqual({ type: 'pong' });
  });

  test('terminates a socket that does not answer a ping frame', async () => {
    const client = await connectWithManualHeartbeat({ autoPong: false });

    client.runHeartbeat();
    client.runHeartbeat();

    expect(await client.waitForCloseCode()).toBe(1006);
  });

  test('keeps a socket that answers a ping frame', async () => {
    const client = await connectWithManualHeartbeat();
    client.runHeartbeat();
    await once(client.socket, 'ping');
    // Frames arrive in order, so the server has the pong frame once this exchange is complete.
    await exchangePing(client);

    client.runHeartbeat();

    expect(await exchangePing(client)).toEqual({ type: 'pong' });
  });
});
