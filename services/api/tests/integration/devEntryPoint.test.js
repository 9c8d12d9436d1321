import supertest from 'supertest';
import { startApiProcess } from '../support/apiProcess.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';
let apiProcess;

beforeAll(async () => {
  apiProcess = await startApiProcess();
});

afterAll(() => apiProcess.stopApi());

test.each([
  [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
  ['https://other.example', undefined],
])('a 401 for the origin %s allows the origin %s', async (origin, expected) => {
  const result = await supertest(apiProcess.url).get('/participant').set({ origin }).expect(401);

  expect(result.headers['access-control-allow-origin']).toBe(expected);
});
