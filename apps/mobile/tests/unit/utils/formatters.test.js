import { createFormatters } from '../../../src/utils/formatters';

const formatters = createFormatters({ language: 'de', timeZone: 'Asia/Tokyo' });

test('formats an instant in the given time zone', () => {
  expect(formatters.formatTime('2027-02-01T06:30:00Z')).toBe('15:30');
});

test('formats a wall-clock time without a zone conversion', () => {
  expect(formatters.formatClockTime('22:05')).toBe('22:05');
});
