import { getCurrentLocalDate, getLocalTime } from '../../../src/services/localTime';

test.each([
  ['UTC', { date: '2027-02-01', clockTime: '00:05' }],
  ['Asia/Kathmandu', { date: '2027-02-01', clockTime: '05:50' }],
  ['Pacific/Honolulu', { date: '2027-01-31', clockTime: '14:05' }],
])('converts 00:05 UTC to %s', (timeZone, expected) => {
  expect(getLocalTime(Date.parse('2027-02-01T00:05:00Z'), timeZone)).toEqual(expected);
});

test.each([
  ['08:00', '22:00', '01:00', '2027-02-02'],
  ['10:00', '02:00', '01:59', '2027-02-01'],
  ['10:00', '02:00', '02:00', '2027-02-02'],
])(
  'with waking hours %s–%s, %s on 2 February has localDate %s',
  (wakeStart, wakeEnd, time, expected) => {
    const nowMs = Date.parse(`2027-02-02T${time}:00Z`);

    expect(getCurrentLocalDate({ wakeStart, wakeEnd }, nowMs, 'UTC')).toBe(expected);
  }
);
