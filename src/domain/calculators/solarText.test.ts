import { summarizeSolarDay } from './solarDay';
import { describeEventTimes, describeLightPeriods, describeMoonTime } from './solarText';
import { createTimeZone } from './timeZone';

const TOKYO_DAY = summarizeSolarDay(
  { lat: 35.68, lon: 139.69 },
  '2025-01-09',
  createTimeZone('Asia/Tokyo'),
);
const POLAR_DAY = summarizeSolarDay(
  { lat: 78.2, lon: 15.6 },
  '2027-06-21',
  createTimeZone('Europe/Oslo'),
);

it('lists the morning and the evening period', () => {
  expect(describeLightPeriods(TOKYO_DAY, 'goldenHour')).toBe('06:34 – 07:30\n16:07 – 17:03');
});

it('leaves out midnight from a period that crosses it', () => {
  expect(describeLightPeriods(TOKYO_DAY, 'astronomicalNight')).toBe('Until 05:21\nFrom 18:16');
});

it('describes a period from midnight to midnight as all day', () => {
  expect(describeLightPeriods(POLAR_DAY, 'daylight')).toBe('All day');
});

it('does not say "No sunrise" during polar day', () => {
  expect(describeEventTimes(POLAR_DAY, 'sunrise')).toBe('None');
});

it("gives a moon time in the day's zone", () => {
  expect(describeMoonTime(TOKYO_DAY, Date.parse('2025-01-09T03:20Z'))).toBe('12:20');
});
