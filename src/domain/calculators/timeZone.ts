import lookUpTimeZone from '@photostructure/tz-lookup';

import { type Coordinates } from '@/domain/coordinates';
import { formatTwoDigits } from '@/domain/format/formatDuration';
import { formatDate } from '@/domain/format/formatTime';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { type TimeRange } from './timeRange';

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

export interface TimeZone {
  /** The IANA name. */
  name: string;
  /** Returns the timestamp whose UTC fields equal the zone's clock at `timeMs`, to the second. */
  getWallClockMs: (timeMs: number) => number;
}

/** Throws if the OS has no zone of that `name`. */
export function createTimeZone(name: string): TimeZone {
  // One formatter serves every conversion, because constructing it costs far more than using it.
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hour12: false,
  });
  return { name, getWallClockMs: (timeMs) => parseWallClockMs(formatter.format(timeMs)) };
}

/** Returns the location's time zone, or UTC if the OS does not have that zone. */
export function findTimeZone({ lat, lon }: Coordinates): TimeZone {
  const name = lookUpTimeZone(lat, lon);
  try {
    return createTimeZone(name);
  } catch {
    return createTimeZone(FORMER_ZONE_NAMES[name] ?? 'UTC');
  }
}

/** Formats an IANA name as "New York time". The sign of the nautical Etc/GMT zones is inverted. */
export function formatTimeZone(name: string): string {
  const shortName = name
    .replace('Etc/GMT+', 'UTC−')
    .replace('Etc/GMT-', 'UTC+')
    .replace(/^Etc\/.*/, 'UTC')
    .replace(/^.*\//, '')
    .replace(/_/g, ' ');
  return `${shortName} time`;
}

export function getCalendarDate(timeMs: number, timeZone: TimeZone): CalendarDate {
  return new Date(timeZone.getWallClockMs(timeMs)).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** A day with a daylight saving transition is shorter or longer than 24 hours. */
export function getDayBounds(date: CalendarDate, timeZone: TimeZone): TimeRange {
  const wallMidnightMs = Date.parse(`${date}T00:00:00Z`);
  return {
    startMs: findFirstInstantMs(wallMidnightMs, timeZone),
    endMs: findFirstInstantMs(wallMidnightMs + DAY_MS, timeZone),
  };
}

/** Formats as "16:45", rounded to the nearest minute as in an almanac. */
export function formatClockTime(timeMs: number, timeZone: TimeZone): string {
  const wallClock = new Date(timeZone.getWallClockMs(roundToMinute(timeMs)));
  return `${formatTwoDigits(wallClock.getUTCHours())}:${formatTwoDigits(wallClock.getUTCMinutes())}`;
}

/** Formats as "9 Jan 2027". */
export function formatCalendarDate(date: CalendarDate): string {
  // A time without an offset is parsed in the phone's zone, which formatDate also uses.
  return formatDate(Date.parse(`${date}T12:00:00`));
}

/** Formats as "9 Jan 2027, 16:45". */
export function formatZonedDateTime(timeMs: number, timeZone: TimeZone): string {
  const date = getCalendarDate(roundToMinute(timeMs), timeZone);
  return `${formatCalendarDate(date)}, ${formatClockTime(timeMs, timeZone)}`;
}

function roundToMinute(timeMs: number): number {
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
}

/** A transition can skip or repeat `wallClockMs`, so this tries the offsets on both sides of it. */
function findFirstInstantMs(wallClockMs: number, timeZone: TimeZone): number {
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map((timeMs) => timeZone.getWallClockMs(timeMs) - timeMs)
    .map((utcOffsetMs) => wallClockMs - utcOffsetMs)
    .filter((timeMs) => timeZone.getWallClockMs(timeMs) >= wallClockMs);
  return Math.min(...candidatesMs);
}

/** Parses `format`, because Hermes on iOS splits zone offsets incorrectly in `formatToParts`. */
function parseWallClockMs(text: string): number {
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = text.split(/\D+/).map(Number);
  // With hour12: false, some engines write the first hour of the day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}
