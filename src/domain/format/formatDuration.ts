import { formatDecimal } from './formatNumber';

/** Photographers say "90 s", so minutes begin above this value. */
const MAX_PLAIN_SECONDS = 99;

/** Exact to the millisecond, and accepted by parseDuration: "47 s", "2 min 30 s", "1 h 5 min". */
export function formatDuration(durationS: number): string {
  if (durationS <= MAX_PLAIN_SECONDS) return `${formatDecimal(durationS, 3)} s`;
  const parts = [
    { value: Math.floor(durationS / 3600), unit: 'h' },
    { value: Math.floor(durationS / 60) % 60, unit: 'min' },
    { value: durationS % 60, unit: 's' },
  ];
  return parts
    .filter(({ value }) => value > 0)
    .map(({ value, unit }) => `${formatDecimal(value, 3)} ${unit}`)
    .join(' ');
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Compact, for totals and running clocks: "0.3 s", "47 s", "59:57", "2:14:08", "3 d 4 h". */
export function formatTimespan(durationMs: number): string {
  const totalS = Math.round(durationMs / 1000);
  if (totalS < 60) return `${formatDecimal(durationMs / 1000, 1)} s`;
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = formatTwoDigits(totalS % 60);
  if (hours === 0) return `${minutes}:${seconds}`;
  if (hours < 48) return `${hours}:${formatTwoDigits(minutes)}:${seconds}`;
  return `${Math.floor(hours / 24)} d ${hours % 24} h`;
}
