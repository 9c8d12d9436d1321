import { jest } from '@jest/globals';
import { isWithinWakingWindow, MS_PER_MINUTE } from '@nosenote/domain';
import fc from 'fast-check';
import { listPrompts } from '../../src/db/prompts.js';
import { PROPERTY_SEED, timeZoneArbitrary, wakingWindowArbitrary } from '../support/arbitraries.js';
import { createActiveParticipant } from '../support/participants.js';
import { getClockTime, getSmallestGapMinutes, listPromptsInState } from '../support/promptLists.js';
import { createSeededRandom } from '../support/seededRandom.js';
import { getPlan, postResponse } from '../support/study.js';
import { setUpTestApi, START_TIME } from '../support/testApi.js';

const PROPERTY_TIMEOUT_MS = 180_000;
const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 10, endOnFailure: true };

const api = setUpTestApi();

const tripsArbitrary = fc.array(
  fc.record({
    delayMinutes: fc.oneof(fc.nat(180), fc.nat(60 * 60)),
    timeZone: timeZoneArbitrary,
    wakingWindow: fc.option(wakingWindowArbitrary, { freq: 2 }),
  }),
  { minLength: 6, maxLength: 6 }
);

/** Calls `checkTrip(participant, trip)` for each trip, after a sync and the trip's delay. */
function assertForAnyTravel(checkTrip) {
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom());
  const property = fc.asyncProperty(
    wakingWindowArbitrary,
    tripsArbitrary,
    async (wakingWindow, trips) => {
      api.clock.setNow(START_TIME);
      const participant = await createActiveParticipant(api, wakingWindow);
      for (const trip of trips) {
        await getPlan(participant);
        api.clock.advanceBy(trip.delayMinutes * MS_PER_MINUTE);
        await checkTrip(participant, trip);
      }
    }
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

async function updateSchedule(participant, fields) {
  expect((await participant.put('/participant', fields)).status).toBe(200);
  return getPlan(participant);
}

async function listPastPrompts(participant) {
  const prompts = await listPrompts(api.db, participant.id);
  return prompts.filter(prompt => prompt.scheduledAt <= api.clock.getNow());
}

async function readSmallestGapMinutes(participant) {
  return getSmallestGapMinutes(await listPrompts(api.db, participant.id));
}

jest.setTimeout(PROPERTY_TIMEOUT_MS);

test('never changes the set of prompts that have fallen due', () =>
  assertForAnyTravel(async (participant, { timeZone, wakingWindow }) => {
    const expected = await listPastPrompts(participant);

    await updateSchedule(participant, { timeZone, ...wakingWindow });

    expect(await listPastPrompts(participant)).toEqual(expected);
  }));

test('keeps every future prompt inside the waking window of the new zone', () =>
  assertForAnyTravel(async (participant, { timeZone }) => {
    const { prompts } = await updateSchedule(participant, { timeZone });

    const results = listPromptsInState(prompts, 'scheduled').map(prompt =>
      isWithinWakingWindow(getClockTime(prompt.scheduledAt, timeZone), participant)
    );
    expect(new Set(results)).toEqual(new Set([true]));
  }));

test('keeps one prompt per slot of a local date', () =>
  assertForAnyTravel(async (participant, { timeZone, wakingWindow }) => {
    await updateSchedule(participant, { timeZone, ...wakingWindow });

    const prompts = await listPrompts(api.db, participant.id);
    const slotKeys = new Set(prompts.map(({ localDate, slot }) => `${localDate}/${slot}`));
    expect(slotKeys.size).toBe(prompts.length);
  }));

test('keeps all prompts 45 minutes apart', () =>
  assertForAnyTravel(async (participant, { timeZone, wakingWindow }) => {
    await updateSchedule(participant, { timeZone });
    await updateSchedule(participant, { ...wakingWindow });

    expect(await readSmallestGapMinutes(participant)).toBeGreaterThanOrEqual(45);
  }));

test('keeps all prompts 45 minutes apart when the phone answers from the previous plan', () =>
  assertForAnyTravel(async (participant, { timeZone }) => {
    const [stalePrompt] = listPromptsInState((await getPlan(participant)).prompts, 'scheduled');
    await updateSchedule(participant, { timeZone });
    api.clock.setNow(stalePrompt.scheduledAt);

    expect((await postResponse(participant, stalePrompt)).status).toBe(201);

    expect(await readSmallestGapMinutes(participant)).toBeGreaterThanOrEqual(45);
  }));
