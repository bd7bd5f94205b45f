import lookUpTimeZone from '@photostructure/tz-lookup';

import { type Coordinates } from '@/domain/coordinates';

import { DAY_MS, MINUTE_MS, type TimeRange } from './timeRange';

/** YYYY-MM-DD */
export type CalendarDate = string;

/** Hermes takes zone names from the OS, which may know a renamed zone only by its former name. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Returns the IANA name of the location's time zone, or UTC if the OS does not have that zone. */
export function findTimeZone({ lat, lon }: Coordinates): string {
  const timeZone = lookUpTimeZone(lat, lon);
  return isTimeZoneSupported(timeZone) ? timeZone : (FORMER_ZONE_NAMES[timeZone] ?? 'UTC');
}

/** Formats an IANA name for display. The sign of the nautical Etc/GMT zones is inverted. */
export function formatTimeZone(timeZone: string): string {
  return timeZone
    .replace('Etc/GMT+', 'UTC−')
    .replace('Etc/GMT-', 'UTC+')
    .replace(/^Etc\/.*/, 'UTC')
    .replace(/_/g, ' ');
}

export function getCalendarDate(timeMs: number, timeZone: string): CalendarDate {
  return new Date(getWallClockMs(timeMs, timeZone)).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** A day with a daylight saving transition is shorter or longer than 24 hours. */
export function getDayBounds(date: CalendarDate, timeZone: string): TimeRange {
  const wallMidnightMs = Date.parse(`${date}T00:00:00Z`);
  return {
    startMs: findFirstInstantMs(wallMidnightMs, timeZone),
    endMs: findFirstInstantMs(wallMidnightMs + DAY_MS, timeZone),
  };
}

/** Formats as "16:45" or "4:45 PM", rounded to the nearest minute as in an almanac. */
export function formatClockTime(timeMs: number, timeZone: string, uses24HourClock = true): string {
  const roundedMs = Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
  const wallClock = new Date(getWallClockMs(roundedMs, timeZone));
  const hour = wallClock.getUTCHours();
  const minuteText = String(wallClock.getUTCMinutes()).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** A transition can skip or repeat `wallClockMs`, so this tries the offsets on both sides of it. */
function findFirstInstantMs(wallClockMs: number, timeZone: string): number {
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map((timeMs) => getWallClockMs(timeMs, timeZone) - timeMs)
    .map((utcOffsetMs) => wallClockMs - utcOffsetMs)
    .filter((timeMs) => getWallClockMs(timeMs, timeZone) >= wallClockMs);
  return Math.min(...candidatesMs);
}

/**
 * Returns the timestamp whose UTC fields equal the zone's clock at `timeMs`, to the second.
 * It parses `format`, because Hermes on iOS splits zone offsets incorrectly in `formatToParts`.
 */
function getWallClockMs(timeMs: number, timeZone: string): number {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hour12: false,
  }).format(timeMs);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = text.split(/\D+/).map(Number);
  // With hour12: false, some engines write the first hour of the day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}
