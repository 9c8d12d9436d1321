import axios from 'axios';

const TIMEOUT_MS = 15_000;

export function extractSignInCode(smsText) {
  return smsText.match(/\d{6}/)[0];
}

/** Creates a client for the `/dev` routes of the API's dev entry point. */
export function createDevApi(apiUrl) {
  const httpClient = axios.create({ baseURL: `${apiUrl}/dev`, timeout: TIMEOUT_MS });
  httpClient.interceptors.response.use(response => response.data);
  return {
    getLogins: () => httpClient.get('/logins'),
    getSmsMessages: () => httpClient.get('/sms'),
    getClock: () => httpClient.get('/clock'),
    setClock: instant => httpClient.put('/clock', { now: new Date(instant) }),
  };
}
