import { findNextSolarEvent } from './nextSolarEvent';
import { createTimeZone, formatClockTime, getCalendarDate } from './timeZone';

const UTC = createTimeZone('UTC');
const STOCKHOLM = { lat: 59.32938, lon: 18.06871 };
const EQUINOX_NOON_MS = Date.parse('2026-03-20T12:00Z');

describe('findNextSolarEvent', () => {
  it('skips kinds that were not requested', () => {
    const event = findNextSolarEvent(STOCKHOLM, EQUINOX_NOON_MS, ['civilDusk']);

    expect(event && formatClockTime(event.timeMs, UTC)).toBe('17:43');
  });

  it('advances to the following event at the instant of an event', () => {
    const sunset = findNextSolarEvent(STOCKHOLM, EQUINOX_NOON_MS, ['sunset']);

    const event = sunset && findNextSolarEvent(STOCKHOLM, sunset.timeMs, ['sunrise', 'sunset']);

    expect(event?.kind).toBe('sunrise');
  });

  it('finds the sunrise that ends six months of polar night', () => {
    const event = findNextSolarEvent({ lat: 90, lon: 0 }, Date.parse('2021-09-27'), ['sunrise']);

    expect(event && getCalendarDate(event.timeMs, UTC)).toBe('2022-03-18');
  });

  it('returns null for an empty list of kinds', () => {
    expect(findNextSolarEvent(STOCKHOLM, EQUINOX_NOON_MS, [])).toBeNull();
  });
});
