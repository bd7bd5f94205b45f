import * as fc from 'fast-check';

import { DAY_MS } from '@/domain/time';

import { findSolarEvents } from './solar';

const YEAR_START_MS = Date.parse('2022-01-01');
const YEAR_END_MS = Date.parse('2023-01-01');

const locationArbitrary = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});

describe('findSolarEvents', () => {
  it('finds one sunrise and one sunset a year at the North Pole', () => {
    const horizonEvents = findSolarEvents({ lat: 90, lon: 0 }, YEAR_START_MS, YEAR_END_MS)
      .filter(({ kind }) => kind === 'sunrise' || kind === 'sunset')
      .map(({ kind, timeMs }) => [kind, new Date(timeMs).toISOString().slice(0, 10)]);

    expect(horizonEvents).toEqual([
      ['sunrise', '2022-03-18'],
      ['sunset', '2022-09-25'],
    ]);
  });

  it('alternates sunrise and sunset through a year at any location', () => {
    const property = fc.property(locationArbitrary, (location) =>
      findSolarEvents(location, YEAR_START_MS, YEAR_END_MS)
        .filter(({ kind }) => kind === 'sunrise' || kind === 'sunset')
        .every(({ kind }, index, events) => kind !== events[index - 1]?.kind),
    );

    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it('returns the same events for a range as for its two parts', () => {
    const endMs = YEAR_START_MS + 3 * DAY_MS;
    const splitArbitrary = fc.integer({ min: YEAR_START_MS, max: endMs });
    const property = fc.property(locationArbitrary, splitArbitrary, (location, splitMs) => {
      expect([
        ...findSolarEvents(location, YEAR_START_MS, splitMs),
        ...findSolarEvents(location, splitMs, endMs),
      ]).toEqual(findSolarEvents(location, YEAR_START_MS, endMs));
    });

    fc.assert(property, { seed: 1 });
  });
});
