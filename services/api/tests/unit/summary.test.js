import { buildSummary } from '../../src/services/summary.js';
import { NOTHING_REPORT } from '../support/study.js';

const SMELL_REPORT = {
  smelledSomething: true,
  categories: [],
  pleasantness: 0.5,
  intensity: 0.5,
  placeType: 'home',
  scheduledLocalTime: '09:00:00',
};

function summarizeResponses(...fieldsList) {
  return buildSummary(fieldsList.map(fields => ({ ...SMELL_REPORT, ...fields })));
}

test('computes the share of "nothing" reports', () => {
  expect(summarizeResponses(NOTHING_REPORT, {}, {}, {}).nothingShare).toBe(0.25);
});

test('leaves "nothing" reports out of the means', () => {
  const summary = summarizeResponses({ pleasantness: 1, intensity: 0.25 }, NOTHING_REPORT);

  expect(summary).toMatchObject({ meanPleasantness: 1, meanIntensity: 0.25 });
});

test('includes a rating of 0 in the mean', () => {
  expect(summarizeResponses({ pleasantness: 0 }, { pleasantness: 1 }).meanPleasantness).toBe(0.5);
});

test('has null means for 40 "nothing" reports', () => {
  const summary = summarizeResponses(...Array(40).fill(NOTHING_REPORT));

  expect(summary).toMatchObject({ smellCount: 0, meanPleasantness: null, meanIntensity: null });
});

test('ranks categories by count, with ties in questionnaire order', () => {
  const summary = summarizeResponses(
    { categories: ['smoke', 'body'] },
    { categories: ['smoke', 'food'] }
  );

  expect(summary.topCategories).toEqual([
    { category: 'smoke', count: 2 },
    { category: 'food', count: 1 },
    { category: 'body', count: 1 },
  ]);
});

test('lists no category when none was chosen', () => {
  expect(summarizeResponses({ categories: [] }).topCategories).toEqual([]);
});

test('includes "nothing" reports in the ranking of places', () => {
  const nothingInShop = { ...NOTHING_REPORT, placeType: 'shop' };

  const summary = summarizeResponses({ placeType: 'home' }, nothingInShop, nothingInShop);

  expect(summary.topPlaces).toEqual([
    { placeType: 'shop', count: 2 },
    { placeType: 'home', count: 1 },
  ]);
});

test('lists a time of day without a smell with a null mean', () => {
  const summary = summarizeResponses({}, { ...NOTHING_REPORT, scheduledLocalTime: '13:00:00' });

  expect(summary.pleasantnessByTimeOfDay).toEqual([
    { timeOfDay: 'morning', meanPleasantness: 0.5, count: 1 },
    { timeOfDay: 'afternoon', meanPleasantness: null, count: 0 },
    { timeOfDay: 'evening', meanPleasantness: null, count: 0 },
    { timeOfDay: 'night', meanPleasantness: null, count: 0 },
  ]);
});

test.each([
  ['04:59:59', 'night'],
  ['05:00:00', 'morning'],
  ['11:59:59', 'morning'],
  ['12:00:00', 'afternoon'],
  ['17:00:00', 'evening'],
  ['22:00:00', 'night'],
])('assigns a prompt at %s to the %s', (scheduledLocalTime, expected) => {
  const { pleasantnessByTimeOfDay } = summarizeResponses({ scheduledLocalTime });

  expect(pleasantnessByTimeOfDay.find(({ count }) => count === 1).timeOfDay).toBe(expected);
});
