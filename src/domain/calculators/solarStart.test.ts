import { applySolarStart, listStartEvents, type SolarStart } from './solarStart';
import { createTimeZone, getCalendarDate } from './timeZone';
import { createConfig } from '../modes/modes';

describe('applySolarStart', () => {
  const config = createConfig('timelapse', { startDelayS: 7 });
  const start: SolarStart = {
    event: { kind: 'sunset', timeMs: Date.parse('2027-01-09T17:00Z') },
    leadTimeMin: 30,
  };

  it.each([
    ['the longest delay', '2027-01-08T16:30:00Z', 86_400],
    ['a delay rounded to the second', '2027-01-09T16:29:49.600Z', 10],
    ['no delay within the lead time', '2027-01-09T16:45:00Z', 0],
  ])('sets %s', (_description, isoTime, expectedDelayS) => {
    expect(applySolarStart(config, start, Date.parse(isoTime))?.params).toMatchObject({
      startDelayS: expectedDelayS,
    });
  });

  it.each([
    ['a delay above 24 hours', '2027-01-08T16:29:59Z'],
    ['a past event', '2027-01-09T17:00:01Z'],
  ])('returns null for %s', (_description, isoTime) => {
    expect(applySolarStart(config, start, Date.parse(isoTime))).toBeNull();
  });
});

describe('listStartEvents in the evening of 9 January', () => {
  it.each([
    [null, '2025-01-10'],
    ['2025-01-09', '2025-01-10'],
    ['2025-03-01', '2025-03-01'],
  ])('with pickedDate=%s has the sunrise of %s', (pickedDate, expectedDate) => {
    const timeZone = createTimeZone('Asia/Tokyo');
    const nowMs = Date.parse('2025-01-09T21:00+09:00');

    const events = listStartEvents({ lat: 35.68, lon: 139.69 }, pickedDate, timeZone, nowMs);

    const sunrises = events.filter(({ kind }) => kind === 'sunrise');
    expect(sunrises.map(({ timeMs }) => getCalendarDate(timeMs, timeZone))).toEqual([expectedDate]);
  });
});
