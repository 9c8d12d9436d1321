// The React Native build of axios has no adapter that works under Jest.
import nodeAxios from 'axios/dist/node/axios.cjs';
import pg from 'pg';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
const apiProcess = JSON.parse(process.env.TEST_API_PROCESSES)[workerIndex];

export const API_URL = apiProcess.url;
export const nodeHttpAdapter = nodeAxios.getAdapter('http');

/** An axios instance for arranging state on this worker's API. */
export const apiHttp = nodeAxios.create({ baseURL: API_URL, adapter: nodeHttpAdapter });

export async function queryDatabase(sql, values) {
  const client = new pg.Client(apiProcess.databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function setServerTime(instant) {
  await apiHttp.put('/dev/clock', { now: new Date(instant).toISOString() });
}

export async function getServerTimeMs() {
  return Date.parse((await apiHttp.get('/dev/clock')).data.now);
}

/** Returns the code in the newest SMS to `phoneE164`. */
export async function readSignInCode(phoneE164) {
  const { data: messages } = await apiHttp.get('/dev/sms');
  return messages.find(sms => sms.to === phoneE164).text.match(/\d{6}/)[0];
}

/** Lists a participant's rows of the `responses` table, oldest first. */
export function listServerResponses(participantId) {
  const sql = 'SELECT * FROM responses WHERE participant_id = $1 ORDER BY started_at';
  return queryDatabase(sql, [participantId]);
}

export async function sendTeamReply(threadId, body) {
  const [{ email, password }] = (await apiHttp.get('/dev/logins')).data.teamMembers;
  const signInReply = await apiHttp.post('/admin/sign-in', { email, password });
  const [cookie] = signInReply.headers['set-cookie'][0].split(';');
  const message = { id: crypto.randomUUID(), body };
  await apiHttp.post(`/admin/threads/${threadId}/messages`, message, { headers: { cookie } });
}
