import { EventEmitter, once } from 'node:events';
import { createPushListener } from '../../src/db/pushListener.js';
import { publishPushMessage } from '../../src/db/pushMessages.js';
import { createParticipantWithOpenPrompt, getPlan, postResponse } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
let participant;
let prompt;

beforeEach(async () => {
  ({ participant, prompt } = await createParticipantWithOpenPrompt(api));
});

/** PostgreSQL delivers in commit order, so the sentinel follows every message of the request. */
async function listRefreshedParticipantIds(sendRequest) {
  const participantIds = [];
  const events = new EventEmitter().on('plan_refresh', id => participantIds.push(id));
  const listener = createPushListener({
    databaseUrl: api.config.databaseUrl,
    log: api.log,
    onMessage: ({ participantId, message }) => events.emit(message.type, participantId),
    onDisconnect: () => {},
  });
  await listener.startListening();
  await sendRequest();
  await Promise.all([
    once(events, 'sentinel'),
    publishPushMessage(api.db, null, { type: 'sentinel' }),
  ]);
  await listener.stopListening();
  return participantIds;
}

async function postFinalResponse() {
  await api.db('participants').update({ completedCount: 39 });
  await postResponse(participant, prompt);
}

test.each([
  ['a new time zone', () => participant.put('/participant', { timeZone: 'Asia/Tokyo' })],
  ['new waking hours', () => participant.put('/participant', { wakeStart: '07:00' })],
  ['a withdrawal', () => participant.post('/withdraw', { deleteData: false })],
  ['the 40th response', postFinalResponse],
])('publishes one plan_refresh after %s', async (description, sendRequest) => {
  expect(await listRefreshedParticipantIds(sendRequest)).toEqual([participant.id]);
});

test.each([
  ['GET /plan', () => getPlan(participant)],
  [
    'an unchanged time zone',
    () => participant.put('/participant', { timeZone: participant.timeZone }),
  ],
  ['an ordinary response', () => postResponse(participant, prompt)],
])('publishes no plan_refresh after %s', async (description, sendRequest) => {
  expect(await listRefreshedParticipantIds(sendRequest)).toEqual([]);
});
