import { listLineSegments } from '../../../src/utils/chartGeometry';

const PLOT_AREA = { width: 400, top: 0, bottom: 100, direction: 'ltr' };

test('maps 0 to the bottom and 1 to the top of the plot area', () => {
  const [points] = listLineSegments([0, 0.25, 0.5, 1], PLOT_AREA);

  expect(points.map(({ y }) => y)).toEqual([100, 75, 50, 0]);
});

test('splits the line at a null value', () => {
  const segments = listLineSegments([0.5, null, 0.5, 0.5], PLOT_AREA);

  expect(segments.map(points => points.map(({ x }) => x))).toEqual([[50], [250, 350]]);
});

test('starts at the right edge for the rtl direction', () => {
  const [points] = listLineSegments([0, 0, 0, 0], { ...PLOT_AREA, direction: 'rtl' });

  expect(points.map(({ x }) => x)).toEqual([350, 250, 150, 50]);
});
