import type { Coordinates } from '@/domain/coordinates';

import { SOLAR_EVENT_KINDS, type SolarEventKind } from './solar';
import { type SolarDay, summarizeSolarDay } from './solarDay';
import { findTimeZone, formatClockTime } from './timeZone';

const LONGYEARBYEN = { lat: 78.2, lon: 15.6 };
const TOKYO = { lat: 35.68, lon: 139.69 };
const TROMSO = { lat: 69.65, lon: 18.96 };

function summarizeLocalDay(location: Coordinates, date: string): SolarDay {
  return summarizeSolarDay(location, date, findTimeZone(location));
}

function formatEventTimes(day: SolarDay, ...kinds: SolarEventKind[]): string[] {
  return day.events
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ timeMs }) => formatClockTime(timeMs, day.timeZone));
}

describe('events', () => {
  it("gives sunrise and sunset in the location's time zone", () => {
    const day = summarizeLocalDay(TOKYO, '2025-01-09');

    expect(formatEventTimes(day, 'sunrise', 'sunset')).toEqual(['06:51', '16:45']);
  });

  it('gives civil twilight during polar night', () => {
    const day = summarizeLocalDay(TROMSO, '2027-12-21');

    expect(formatEventTimes(day, 'civilDawn', 'civilDusk')).toEqual(['09:31', '13:53']);
  });

  it('lists a whole day where the zone is a day ahead of solar time', () => {
    const kiritimati = { lat: 1.87, lon: -157.4 };

    const { events } = summarizeLocalDay(kiritimati, '2027-03-01');

    expect(events.map(({ kind }) => kind)).toEqual(SOLAR_EVENT_KINDS);
  });

  it('lists both sunsets of the date on which sunset moves back across midnight', () => {
    const day = summarizeLocalDay(TROMSO, '2027-07-28');

    expect(formatEventTimes(day, 'sunset')).toEqual([
      expect.stringMatching(/^00:/),
      expect.stringMatching(/^23:/),
    ]);
  });
});

describe('polar state', () => {
  it('is polar day in Longyearbyen on 21 June', () => {
    expect(summarizeLocalDay(LONGYEARBYEN, '2027-06-21').polarState).toBe('polarDay');
  });

  it('is polar night in Tromsø on 21 December', () => {
    expect(summarizeLocalDay(TROMSO, '2027-12-21').polarState).toBe('polarNight');
  });

  it('is null on a day with a sunrise', () => {
    expect(summarizeLocalDay(TOKYO, '2025-01-09').polarState).toBeNull();
  });
});

describe('light periods', () => {
  // Expected times are from Astronomy Engine, an independent ephemeris.
  it('divides a day into night, twilight, blue hour, golden hour and daylight', () => {
    const { lightPeriods, timeZone } = summarizeLocalDay(TOKYO, '2025-01-09');

    expect(
      lightPeriods.map(({ phase, startMs }) => [formatClockTime(startMs, timeZone), phase]),
    ).toEqual([
      ['00:00', 'astronomicalNight'],
      ['05:21', 'twilight'],
      ['06:23', 'blueHour'],
      ['06:34', 'goldenHour'],
      ['07:30', 'daylight'],
      ['16:07', 'goldenHour'],
      ['17:03', 'blueHour'],
      ['17:13', 'twilight'],
      ['18:16', 'astronomicalNight'],
    ]);
  });

  it('has one period on a day without events', () => {
    expect(summarizeLocalDay(LONGYEARBYEN, '2027-06-21').lightPeriods).toEqual([
      {
        phase: 'daylight',
        startMs: Date.parse('2027-06-20T22:00Z'),
        endMs: Date.parse('2027-06-21T22:00Z'),
      },
    ]);
  });
});

describe('altitude curve', () => {
  it('peaks at 90° − latitude + declination, without refraction', () => {
    const { altitudeCurve } = summarizeLocalDay(TROMSO, '2027-12-21');

    expect(Math.max(...altitudeCurve.map(({ altitudeDeg }) => altitudeDeg))).toBeCloseTo(-3.09, 1);
  });

  it('ends at midnight on a 25-hour day', () => {
    const { altitudeCurve } = summarizeLocalDay(TROMSO, '2027-10-31');

    expect(altitudeCurve.at(-1)?.timeMs).toBe(Date.parse('2027-10-31T23:00Z'));
  });
});
