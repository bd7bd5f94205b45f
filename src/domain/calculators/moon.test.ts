import { type MoonDay, summarizeMoonDay } from './moon';
import { createTimeZone, getDayBounds } from './timeZone';

// Expected values are from Astronomy Engine, an independent ephemeris.

const TOKYO = { lat: 35.68, lon: 139.69 };

function summarizeTokyoDay(date: string): MoonDay {
  return summarizeMoonDay(TOKYO, getDayBounds(date, createTimeZone('Asia/Tokyo')));
}

/** Matches a timestamp within 50 s of `isoTime`. */
function matchTime(isoTime: string): unknown {
  return expect.closeTo(Date.parse(isoTime), -5);
}

describe('summarizeMoonDay', () => {
  it('finds the moonrise and moonset of the local date', () => {
    expect(summarizeTokyoDay('2025-01-09')).toMatchObject({
      moonriseMs: matchTime('2025-01-09T12:18:26+09:00'),
      moonsetMs: matchTime('2025-01-09T01:51:13+09:00'),
    });
  });

  it('has no moonrise when it falls just after midnight', () => {
    expect(summarizeTokyoDay('2025-01-21').moonriseMs).toBeNull();
  });

  it('finds a moonrise in the last hour of a 25-hour day', () => {
    const bounds = {
      startMs: Date.parse('2025-01-20T15:00Z'),
      endMs: Date.parse('2025-01-21T16:00Z'),
    };

    expect(summarizeMoonDay(TOKYO, bounds).moonriseMs).toEqual(matchTime('2025-01-21T15:02:26Z'));
  });

  it('gives the illuminated fraction at noon', () => {
    expect(summarizeTokyoDay('2025-01-09').illuminatedFraction).toBeCloseTo(0.734);
  });

  it.each([
    ['2025-01-06', 'waxingCrescent'],
    ['2025-01-07', 'firstQuarter'],
    ['2025-01-13', 'waxingGibbous'],
    ['2025-01-14', 'full'],
    ['2025-01-15', 'waningGibbous'],
    ['2025-01-22', 'lastQuarter'],
    ['2025-01-28', 'waningCrescent'],
    ['2025-01-29', 'new'],
  ])('names the phase of %s as %s', (date, expectedPhase) => {
    expect(summarizeTokyoDay(date).phase).toBe(expectedPhase);
  });
});
