import {
  findTimeZone,
  formatClockTime,
  formatTimeZone,
  getCalendarDate,
  getDayBounds,
} from './timeZone';

function rejectNextTimeZone(): void {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });
}

afterEach(() => jest.restoreAllMocks());

describe('findTimeZone', () => {
  it('returns the zone of the location', () => {
    expect(findTimeZone({ lat: 35.68, lon: 139.69 })).toBe('Asia/Tokyo');
  });

  it('returns the former name of a renamed zone that the OS rejects', () => {
    rejectNextTimeZone();

    expect(findTimeZone({ lat: 28.61, lon: 77.21 })).toBe('Asia/Calcutta');
  });

  it('returns UTC for any other zone that the OS rejects', () => {
    rejectNextTimeZone();

    expect(findTimeZone({ lat: -45.57, lon: -72.07 })).toBe('UTC');
  });
});

describe('formatTimeZone', () => {
  it.each([
    ['America/New_York', 'America/New York'],
    ['Etc/GMT+9', 'UTC−9'],
    ['Etc/GMT-5', 'UTC+5'],
    ['Etc/GMT', 'UTC'],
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
    const { startMs, endMs } = getDayBounds(date, timeZone);

    expect(startMs).toBe(Date.parse(expectedStart));
    expect((endMs - startMs) / 3_600_000).toBe(expectedDurationH);
  });
});

describe('getCalendarDate', () => {
  it('returns the date in the given zone', () => {
    expect(getCalendarDate(Date.parse('2025-01-08T15:00Z'), 'Asia/Tokyo')).toBe('2025-01-09');
  });
});

describe('formatClockTime', () => {
  it('rounds to the nearest minute', () => {
    expect(formatClockTime(Date.parse('2025-01-08T15:04:30Z'), 'Asia/Tokyo')).toBe('00:05');
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['12:05', '12:05 PM'],
    ['16:45', '4:45 PM'],
  ])('formats %s as %s on a 12-hour clock', (time, expectedText) => {
    expect(formatClockTime(Date.parse(`2025-01-09T${time}Z`), 'UTC', false)).toBe(expectedText);
  });
});
