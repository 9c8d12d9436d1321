import { execFileSync } from 'node:child_process';
import { resolveLocalTime } from '../../src/services/localTime.js';

const CASES = [
  ['ordinary', '2027-02-01', '08:00', 'Asia/Kathmandu', '2027-02-01T02:15:00.000Z'],
  ['ordinary', '2027-02-01', '08:00', 'America/St_Johns', '2027-02-01T11:30:00.000Z'],
  ['ordinary', '2027-03-28', '08:00', 'Europe/Berlin', '2027-03-28T06:00:00.000Z'],
  ['nonexistent', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
  ['nonexistent', '2027-03-14', '02:00', 'America/New_York', '2027-03-14T07:00:00.000Z'],
  ['nonexistent', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00.000Z'],
  ['ambiguous', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00.000Z'],
  ['ambiguous', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
  ['ambiguous', '2027-04-04', '02:30', 'Pacific/Auckland', '2027-04-03T13:30:00.000Z'],
];

test.each(CASES)(
  'resolves the %s time %s %s in %s',
  (kind, localDate, clockTime, timeZone, expected) => {
    expect(resolveLocalTime(localDate, clockTime, timeZone).toISOString()).toBe(expected);
  }
);

// Jest's process.env is a copy, so only a child process can have another TZ.
test.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])(
  'resolves the same instants on a server with TZ=%s',
  serverTimeZone => {
    const script = `
      import { resolveLocalTime } from '${new URL('../../src/services/localTime.js', import.meta.url)}';
      const cases = ${JSON.stringify(CASES)};
      console.log(JSON.stringify(cases.map(row => resolveLocalTime(...row.slice(1, 4)))));`;

    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      env: { TZ: serverTimeZone },
    });

    expect(JSON.parse(output)).toEqual(CASES.map(row => row.at(-1)));
  }
);
