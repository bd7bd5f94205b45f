import { formatTwoDigits } from './formatDuration';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "19:30" in the phone's time zone. */
export function formatTimeOfDay(timeMs: number): string {
  const date = new Date(timeMs);
  return `${formatTwoDigits(date.getHours())}:${formatTwoDigits(date.getMinutes())}`;
}

function formatDayOfYear(timeMs: number): string {
  const date = new Date(timeMs);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
}

/** "9 Jan 2027" in the phone's time zone. */
export function formatDate(timeMs: number): string {
  return `${formatDayOfYear(timeMs)} ${new Date(timeMs).getFullYear()}`;
}

/** "19:30" on the day of `nowMs`, otherwise "9 Jan 19:30". */
export function formatDateTime(timeMs: number, nowMs: number): string {
  const isToday = formatDate(timeMs) === formatDate(nowMs);
  return isToday
    ? formatTimeOfDay(timeMs)
    : `${formatDayOfYear(timeMs)} ${formatTimeOfDay(timeMs)}`;
}
