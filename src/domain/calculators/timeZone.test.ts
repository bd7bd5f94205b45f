import {
  createTimeZone,
  findTimeZone,
  formatClockTime,
  formatTimeZone,
  formatZonedDateTime,
  getCalendarDate,
  getDayBounds,
} from './timeZone';

const TOKYO_ZONE = createTimeZone('Asia/Tokyo');

function rejectNextTimeZone(): void {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });
}

afterEach(() => jest.restoreAllMocks());

describe('findTimeZone', () => {
  it('returns the zone of the location', () => {
    expect(findTimeZone({ lat: 35.68, lon: 139.69 }).name).toBe('Asia/Tokyo');
  });

  it('returns the former name of a renamed zone that the OS rejects', () => {
    rejectNextTimeZone();

    expect(findTimeZone({ lat: 28.61, lon: 77.21 }).name).toBe('Asia/Calcutta');
  });

  it('returns UTC for any other zone that the OS rejects', () => {
    rejectNextTimeZone();

    expect(findTimeZone({ lat: -45.57, lon: -72.07 }).name).toBe('UTC');
  });
});

describe('formatTimeZone', () => {
  it.each([
    ['America/New_York', 'New York time'],
    ['Etc/GMT+9', 'UTC−9 time'],
    ['Etc/GMT-5', 'UTC+5 time'],
    ['Etc/GMT', 'UTC time'],
  ])('formats %s as %s', (timeZone, expectedText) => {
    expect(formatTimeZone(timeZone)).toBe(expectedText);
  });
});

describe('getDayBounds', () => {
  it.each([
    ['a 45-minute offset', 'Asia/Kathmandu', '2024-01-09', '2024-01-08T18:15Z', 24],
    ['a 14-hour offset', 'Pacific/Kiritimati', '2024-01-09', '2024-01-08T10:00Z', 24],
    ['the start of daylight saving', 'Europe/London', '2024-03-31', '2024-03-31T00:00Z', 23],
    ['the end of daylight saving', 'Europe/London', '2024-10-27', '2024-10-26T23:00Z', 25],
    ['a skipped midnight', 'America/Santiago', '2024-09-08', '2024-09-08T04:00Z', 23],
    ['a repeated last hour', 'America/Santiago', '2024-04-06', '2024-04-06T03:00Z', 25],
    ['a repeated midnight', 'America/Havana', '2024-11-03', '2024-11-03T04:00Z', 25],
  ])('handles %s', (_description, timeZone, date, expectedStart, expectedDurationH) => {
    const { startMs, endMs } = getDayBounds(date, createTimeZone(timeZone));

    expect(startMs).toBe(Date.parse(expectedStart));
    expect((endMs - startMs) / 3_600_000).toBe(expectedDurationH);
  });
});

describe('getCalendarDate', () => {
  it('returns the date in the given zone', () => {
    expect(getCalendarDate(Date.parse('2025-01-08T15:00Z'), TOKYO_ZONE)).toBe('2025-01-09');
  });
});

describe('formatClockTime', () => {
  it('rounds to the nearest minute', () => {
    expect(formatClockTime(Date.parse('2025-01-08T15:04:30Z'), TOKYO_ZONE)).toBe('00:05');
  });
});

describe('formatZonedDateTime', () => {
  it('advances the date when the time rounds up to midnight', () => {
    expect(formatZonedDateTime(Date.parse('2025-01-08T14:59:45Z'), TOKYO_ZONE)).toBe(
      '9 Jan 2025, 00:00',
    );
  });
});
