import { formatTimespan, formatTwoDigits } from '@/domain/format/formatDuration';

import type { MoonPhase } from './moon';
import type { SolarEventKind } from './solar';
import type { LightPhase, SolarDay } from './solarDay';
import type { TimeRange } from './timeRange';
import { formatClockTime } from './timeZone';

export const SOLAR_EVENT_LABELS: Record<SolarEventKind, string> = {
  astronomicalDawn: 'Astronomical dawn',
  civilDawn: 'Civil dawn',
  morningGoldenHourStart: 'Morning golden hour',
  sunrise: 'Sunrise',
  morningGoldenHourEnd: 'Full daylight',
  eveningGoldenHourStart: 'Evening golden hour',
  sunset: 'Sunset',
  eveningGoldenHourEnd: 'Evening blue hour',
  civilDusk: 'Civil dusk',
  astronomicalDusk: 'Astronomical night',
};

export const MOON_PHASE_LABELS: Record<MoonPhase, string> = {
  new: 'New moon',
  waxingCrescent: 'Waxing crescent',
  firstQuarter: 'First quarter',
  waxingGibbous: 'Waxing gibbous',
  full: 'Full moon',
  waningGibbous: 'Waning gibbous',
  lastQuarter: 'Last quarter',
  waningCrescent: 'Waning crescent',
};

export const POLAR_TEXTS = {
  polarDay: { label: 'Polar day', value: 'No sunset' },
  polarNight: { label: 'Polar night', value: 'No sunrise' },
};

const ABSENT_TEXT = 'None';

/** Returns each time of `kind` on the day, one a line. */
export function describeEventTimes(day: SolarDay, kind: SolarEventKind): string {
  if (day.polarState === 'polarDay' && kind === 'sunset') return POLAR_TEXTS.polarDay.value;
  if (day.polarState === 'polarNight' && kind === 'sunrise') return POLAR_TEXTS.polarNight.value;
  const lines = day.events
    .filter((event) => event.kind === kind)
    .map(({ timeMs }) => formatClockTime(timeMs, day.timeZone));
  return lines.join('\n') || ABSENT_TEXT;
}

/** Returns each period of `phase` on the day, one a line. */
export function describeLightPeriods(day: SolarDay, phase: LightPhase): string {
  const lines = day.lightPeriods
    .filter((period) => period.phase === phase)
    .map((period) => describePeriod(day, period));
  return lines.join('\n') || ABSENT_TEXT;
}

export function describeMoonTime({ timeZone }: SolarDay, timeMs: number | null): string {
  return timeMs === null ? ABSENT_TEXT : formatClockTime(timeMs, timeZone);
}

/** Keeps the hour even when it is 0, because "Sunset in 16:45" would read as a time of day. */
export function formatCountdown(remainingS: number): string {
  if (remainingS >= 3600) return formatTimespan(remainingS * 1000);
  return `0:${formatTwoDigits(Math.floor(remainingS / 60))}:${formatTwoDigits(remainingS % 60)}`;
}

function describePeriod({ bounds, timeZone }: SolarDay, { startMs, endMs }: TimeRange): string {
  const startText = startMs > bounds.startMs ? formatClockTime(startMs, timeZone) : null;
  const endText = endMs < bounds.endMs ? formatClockTime(endMs, timeZone) : null;
  if (startText === null) return endText === null ? 'All day' : `Until ${endText}`;
  return endText === null ? `From ${startText}` : `${startText} – ${endText}`;
}
