import { formatTwoDigits } from './formatDuration';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "19:30" in the phone's time zone. */
export function formatTimeOfDay(timeMs: number): string {
  const date = new Date(timeMs);
  return `${formatTwoDigits(date.getHours())}:${formatTwoDigits(date.getMinutes())}`;
}

/** "19:30" on the day of `nowMs`, "9 Jan 19:30" in its year, otherwise "9 Jan 2026 19:30". */
export function formatDateTime(timeMs: number, nowMs: number): string {
  const date = new Date(timeMs);
  const now = new Date(nowMs);
  if (date.toDateString() === now.toDateString()) return formatTimeOfDay(timeMs);
  const year = date.getFullYear() === now.getFullYear() ? '' : ` ${date.getFullYear()}`;
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}${year} ${formatTimeOfDay(timeMs)}`;
}
