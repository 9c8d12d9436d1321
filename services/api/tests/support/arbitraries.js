import { MAX_WAKING_HOURS, MIN_WAKING_HOURS, MS_PER_MINUTE } from '@nosenote/domain';
import fc from 'fast-check';

export const PROPERTY_SEED = 20270201;

// Both sides of the date line, fractional offsets, and clock changes of 30 or 120 minutes or at 00:00.
const UNUSUAL_TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Pacific/Chatham',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Antarctica/Troll',
  'America/Santiago',
  'Africa/Cairo',
];

function formatClockTime(minutes) {
  return new Date(minutes * MS_PER_MINUTE).toISOString().slice(11, 16);
}

export const timeZoneArbitrary = fc.oneof(
  fc.constantFrom(...UNUSUAL_TIME_ZONES),
  fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
);

export const wakingWindowArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 24 * 60 - 1 }),
    fc.integer({ min: MIN_WAKING_HOURS * 60, max: MAX_WAKING_HOURS * 60 })
  )
  .map(([startMinutes, lengthMinutes]) => ({
    wakeStart: formatClockTime(startMinutes),
    wakeEnd: formatClockTime(startMinutes + lengthMinutes),
  }));
