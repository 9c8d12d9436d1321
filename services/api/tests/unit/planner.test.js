import { MS_PER_HOUR, MS_PER_MINUTE } from '@nosenote/domain';
import fc from 'fast-check';
import { getFirstUnplannedDate, planPrompts } from '../../src/services/planner.js';
import { drawPromptTimes } from '../../src/services/promptSampling.js';
import { resolveWakingWindow } from '../../src/services/wakingWindows.js';
import { PROPERTY_SEED, timeZoneArbitrary, wakingWindowArbitrary } from '../support/arbitraries.js';
import {
  getClockTime,
  getSmallestGapMinutes,
  listPromptsOnDate,
  listSlots,
} from '../support/promptLists.js';
import { createSeededRandom } from '../support/seededRandom.js';

// Most zones change their clocks within the 48 hours after one of the fixed instants.
const nowArbitrary = fc.oneof(
  fc.date({ min: new Date('2027-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
  fc
    .constantFrom('03-13', '03-27', '04-03', '04-29', '09-04', '10-02', '10-27', '10-30', '11-06')
    .map(monthAndDay => new Date(`2027-${monthAndDay}`))
);

function buildParticipant(wakingWindow, timeZone) {
  return { ...wakingWindow, timeZone, previousWakingWindows: [] };
}

function assertForAnyFirstPlan(checkPlan) {
  const getRandom = createSeededRandom();
  const property = fc.property(
    wakingWindowArbitrary,
    timeZoneArbitrary,
    nowArbitrary,
    (wakingWindow, timeZone, now) => {
      const participant = buildParticipant(wakingWindow, timeZone);
      const firstDate = getFirstUnplannedDate(participant, [], now);
      const prompts = planPrompts({ participant, prompts: [], firstDate, now, getRandom });
      checkPlan({ participant, prompts, now });
    }
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
}

describe('for any zone, window and date', () => {
  test('draws each prompt from the segment of its slot', () => {
    assertForAnyFirstPlan(({ participant, prompts }) => {
      const segmentNumbers = prompts.map(({ localDate, scheduledAt }) => {
        const { startsAt, endsAt } = resolveWakingWindow(participant, localDate);
        return Math.floor((4 * (scheduledAt - startsAt)) / (endsAt - startsAt)) + 1;
      });
      expect(segmentNumbers).toEqual(listSlots(prompts));
    });
  });

  test('keeps prompts at least 45 minutes apart', () => {
    assertForAnyFirstPlan(({ prompts }) => {
      expect(getSmallestGapMinutes(prompts)).toBeGreaterThanOrEqual(45);
    });
  });

  test('plans no prompt in the past', () => {
    assertForAnyFirstPlan(({ prompts, now }) => {
      expect(prompts.filter(prompt => prompt.scheduledAt <= now)).toEqual([]);
    });
  });

  test('fills all four slots of each date after the first', () => {
    assertForAnyFirstPlan(({ prompts }) => {
      const [, ...laterDates] = new Set(prompts.map(prompt => prompt.localDate));
      const slotLists = laterDates.map(date => listSlots(listPromptsOnDate(prompts, date)).join());
      expect(new Set(slotLists)).toEqual(new Set(['1,2,3,4']));
    });
  });

  test('records the wall-clock time of each prompt', () => {
    assertForAnyFirstPlan(({ prompts }) => {
      expect(prompts.map(prompt => prompt.scheduledLocalTime.slice(0, 5))).toEqual(
        prompts.map(prompt => getClockTime(prompt.scheduledAt, prompt.timeZone))
      );
    });
  });
});

test('draws unbiased offsets into the segments of a 14-hour window', () => {
  const dayCount = 20_000;
  const segmentMinutes = 210;
  const window = { startsAt: new Date(0), endsAt: new Date(14 * MS_PER_HOUR) };
  const getRandom = createSeededRandom();
  const meanOffsets = [0, 0, 0, 0];

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    for (const [index, time] of drawPromptTimes(window, getRandom).entries()) {
      meanOffsets[index] += (time / MS_PER_MINUTE - index * segmentMinutes) / dayCount;
    }
  }

  for (const [index, expected] of [102.9, 104.9, 105.1, 107.2].entries()) {
    expect(Math.abs(meanOffsets[index] - expected)).toBeLessThan(1.8);
  }
});

test('redraws all four times when one gap is under 45 minutes', () => {
  const randomValues = [0, 0.9, 0.1, 0.9, 0.5, 0.5, 0.5, 0.5];
  const window = { startsAt: new Date(0), endsAt: new Date(8 * MS_PER_HOUR) };

  const times = drawPromptTimes(window, () => randomValues.shift());

  expect(times.map(time => time / MS_PER_HOUR)).toEqual([1, 3, 5, 7]);
});

test.each([
  ['2027-03-27', 7],
  ['2027-06-01', 8],
  ['2027-10-30', 9],
])('resolves 22:00–06:00 on %s in Berlin to %i elapsed hours', (localDate, expectedHours) => {
  const participant = buildParticipant({ wakeStart: '22:00', wakeEnd: '06:00' }, 'Europe/Berlin');

  const { startsAt, endsAt } = resolveWakingWindow(participant, localDate);

  expect((endsAt - startsAt) / MS_PER_HOUR).toBe(expectedHours);
});
