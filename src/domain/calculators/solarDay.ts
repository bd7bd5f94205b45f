import { type Coordinates } from '@/domain/coordinates';
import { MINUTE_MS } from '@/domain/time';

import { type MoonDay, summarizeMoonDay } from './moon';
import { findSolarEvents, type SolarEvent, THRESHOLD_ALTITUDES_DEG } from './solar';
import { calculateSunAltitudeDeg } from './sunAltitude';
import { getMidpointMs, type TimeRange } from './timeRange';
import { type CalendarDate, getDayBounds, type TimeZone } from './timeZone';

/** `twilight` lies between blue hour and astronomical night. */
export type LightPhase = 'daylight' | 'goldenHour' | 'blueHour' | 'twilight' | 'astronomicalNight';

interface LightPeriod extends TimeRange {
  phase: LightPhase;
}

interface AltitudeSample {
  timeMs: number;
  altitudeDeg: number;
}

type PolarState = 'polarDay' | 'polarNight';

export interface SolarDay {
  location: Coordinates;
  date: CalendarDate;
  timeZone: TimeZone;
  bounds: TimeRange;
  /** Near the polar circles, a kind can be absent or occur twice. */
  events: SolarEvent[];
  /** Null when the sun rises or sets on this date. */
  polarState: PolarState | null;
  /** Consecutive periods that cover `bounds`. */
  lightPeriods: LightPeriod[];
  /** Evenly spaced samples that include both ends of `bounds`. */
  altitudeCurve: AltitudeSample[];
  moon: MoonDay;
}

const SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;

/** Summarizes `date` from midnight to midnight in `timeZone`. */
export function summarizeSolarDay(
  location: Coordinates,
  date: CalendarDate,
  timeZone: TimeZone,
): SolarDay {
  const bounds = getDayBounds(date, timeZone);
  const events = findSolarEvents(location, bounds.startMs, bounds.endMs);
  return {
    location,
    date,
    timeZone,
    bounds,
    events,
    polarState: events.some(isHorizonEvent) ? null : getPolarState(location, bounds),
    lightPeriods: findLightPeriods(location, bounds, events),
    altitudeCurve: sampleAltitudeCurve(location, bounds),
    moon: summarizeMoonDay(location, bounds),
  };
}

function isHorizonEvent({ kind }: SolarEvent): boolean {
  return kind === 'sunrise' || kind === 'sunset';
}

/** The side of the horizon that the sun stays on, for a `range` without a sunrise or sunset. */
function getPolarState(location: Coordinates, range: TimeRange): PolarState {
  const altitudeDeg = calculateSunAltitudeDeg(location, getMidpointMs(range));
  return altitudeDeg > THRESHOLD_ALTITUDES_DEG.horizon ? 'polarDay' : 'polarNight';
}

function findLightPeriods(
  location: Coordinates,
  bounds: TimeRange,
  events: SolarEvent[],
): LightPeriod[] {
  // Sunrise and sunset fall inside golden hour; every other event changes the phase.
  const changeTimesMs = events
    .filter((event) => !isHorizonEvent(event))
    .map(({ timeMs }) => timeMs);
  return [bounds.startMs, ...changeTimesMs].map((startMs, index) => {
    const range = { startMs, endMs: changeTimesMs[index] ?? bounds.endMs };
    const altitudeDeg = calculateSunAltitudeDeg(location, getMidpointMs(range));
    return { ...range, phase: getLightPhase(altitudeDeg) };
  });
}

function getLightPhase(altitudeDeg: number): LightPhase {
  if (altitudeDeg > THRESHOLD_ALTITUDES_DEG.goldenHourUpper) return 'daylight';
  if (altitudeDeg > THRESHOLD_ALTITUDES_DEG.goldenHourLower) return 'goldenHour';
  if (altitudeDeg > THRESHOLD_ALTITUDES_DEG.civil) return 'blueHour';
  if (altitudeDeg > THRESHOLD_ALTITUDES_DEG.astronomical) return 'twilight';
  return 'astronomicalNight';
}

function sampleAltitudeCurve(location: Coordinates, bounds: TimeRange): AltitudeSample[] {
  const samples: AltitudeSample[] = [];
  for (let timeMs = bounds.startMs; timeMs <= bounds.endMs; timeMs += SAMPLE_INTERVAL_MS) {
    samples.push({ timeMs, altitudeDeg: calculateSunAltitudeDeg(location, timeMs) });
  }
  return samples;
}
