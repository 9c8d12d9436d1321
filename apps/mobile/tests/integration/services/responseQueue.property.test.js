import { MS_PER_MINUTE } from '@nosenote/domain';
import fc from 'fast-check';
import { listPrompts } from '../../../src/services/studyState';
import { fillDraft, startActiveParticipant } from '../../support/participants';
import { listSyncStates } from '../../support/serviceState';
import { listServerResponses } from '../../support/testApi';
import {
  createTestServices,
  killServices,
  resumeApp,
  setAirplaneMode,
  setClocks,
} from '../../support/testDevice';
import { dropReply, failWithTimeout, replyAsProxy } from '../../support/testTransport';

const SEED = 20270201;
const RUN_COUNT = 30;
const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
const FAULTS = {
  dropReply,
  timeout: failWithTimeout,
  serverError: replyAsProxy(503),
  captivePortal: replyAsProxy(200),
};

async function submitNextPrompt(run) {
  await run.services.sync.waitUntilIdle();
  const prompt = listPrompts(run.services).find(({ state }) => state === 'scheduled');
  // A phone that has been offline for 48 hours has no prompt left.
  if (!prompt) return;
  const description = `Smell ${run.savedResponses.length}`;
  await fillDraft(run.services, prompt, { description });
  const id = await run.services.questionnaire.submitDraft();
  run.savedResponses.push({ id, prompt_id: prompt.id, description });
}

// No action waits for the upload that it starts, so the next one can interrupt it.
const ACTIONS = {
  submitNextPrompt,
  waitUntilIdle: ({ services }) => services.sync.waitUntilIdle(),
  enableAirplaneMode: ({ services }) => services.device.controls.setState({ isAirplaneMode: true }),
  disableAirplaneMode: ({ services }) =>
    services.device.controls.setState({ isAirplaneMode: false }),
  injectFault: ({ services }, { route, faultName, count }) =>
    services.device.transport.injectFault(route, FAULTS[faultName], { count }),
  async expireToken({ services }) {
    await services.sync.waitUntilIdle();
    await setClocks(services.device, services.clock.getNowMs() + ACCESS_TOKEN_LIFETIME_MS);
  },
  async restartServices(run) {
    run.services = createTestServices(await killServices(run.services));
    await run.services.startServices();
  },
};

const actionArbitrary = fc.oneof(
  fc.constant({ name: 'submitNextPrompt' }),
  fc.record({
    name: fc.constant('injectFault'),
    route: fc.constantFrom('POST /photos', 'POST /responses', 'POST /auth/refresh'),
    faultName: fc.constantFrom(...Object.keys(FAULTS)),
    count: fc.integer({ min: 1, max: 3 }),
  }),
  fc.record({
    name: fc.constantFrom(
      'waitUntilIdle',
      'enableAirplaneMode',
      'disableAirplaneMode',
      'expireToken',
      'restartServices'
    ),
  })
);

async function assertEveryResponseArrives(actions) {
  const { services, participant } = await startActiveParticipant();
  const run = { services, savedResponses: [] };
  for (const action of [...actions, { name: 'submitNextPrompt' }]) {
    await ACTIONS[action.name](run, action);
  }

  const { device } = run.services;
  device.transport.clearFaults();
  await setAirplaneMode(run.services, false);
  await resumeApp(run.services);
  await run.services.stopServices();

  expect(await listServerResponses(participant.id)).toMatchObject(
    run.savedResponses.map(response => ({ ...response, photo_key: expect.any(String) }))
  );
  expect(listSyncStates(run.services)).toEqual(run.savedResponses.map(() => 'synced'));
  expect(device.photoFiles.listFileNames()).toEqual([]);
}

test(
  'every saved response reaches the server exactly once, with its photo',
  async () => {
    const actionsArbitrary = fc.array(actionArbitrary, { minLength: 8, maxLength: 24 });

    await fc.assert(fc.asyncProperty(actionsArbitrary, assertEveryResponseArrives), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  5 * MS_PER_MINUTE
);
