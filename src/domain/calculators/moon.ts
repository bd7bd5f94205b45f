import { getMoonIllumination, getMoonTimes, type MoonTimes } from 'suncalc';

import { type Coordinates } from '@/domain/coordinates';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { getMidpointMs, isInRange, type TimeRange } from './timeRange';

export type MoonPhase =
  | 'new'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'full'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

export interface MoonDay {
  phase: MoonPhase;
  /** From 0 (new) to 1 (full), at the middle of the day. */
  illuminatedFraction: number;
  /** Null on a day without a moonrise, which occurs about once a month at any latitude. */
  moonriseMs: number | null;
  moonsetMs: number | null;
}

/** `bounds` are those of one calendar day. */
export function summarizeMoonDay(location: Coordinates, bounds: TimeRange): MoonDay {
  const moonTimes = findMoonTimes(location, bounds);
  const findTimeMs = (crossing: 'rise' | 'set'): number | null =>
    moonTimes
      .flatMap((times) => times[crossing]?.getTime() ?? [])
      .find((timeMs) => isInRange(timeMs, bounds)) ?? null;

  return {
    phase: getMoonPhase(bounds),
    illuminatedFraction: getMoonIllumination(new Date(getMidpointMs(bounds))).fraction,
    moonriseMs: findTimeMs('rise'),
    moonsetMs: findTimeMs('set'),
  };
}

/** suncalc searches 24 hours from midnight, so a 25-hour day needs a second search. */
function findMoonTimes({ lat, lon }: Coordinates, bounds: TimeRange): MoonTimes[] {
  const utcOffsetMin = -(bounds.startMs % DAY_MS) / MINUTE_MS;
  const moonTimes: MoonTimes[] = [];
  for (let startMs = bounds.startMs; startMs < bounds.endMs; startMs += DAY_MS) {
    moonTimes.push(getMoonTimes(new Date(startMs + DAY_MS / 2), lat, lon, utcOffsetMin));
  }
  return moonTimes;
}

/** As in an almanac, a principal phase names only the day that contains its instant. */
function getMoonPhase({ startMs, endMs }: TimeRange): MoonPhase {
  const quarterIndex = getQuarterIndex(endMs);
  const isPrincipalPhase = getQuarterIndex(startMs) !== quarterIndex;
  if (quarterIndex === 0) return isPrincipalPhase ? 'new' : 'waxingCrescent';
  if (quarterIndex === 1) return isPrincipalPhase ? 'firstQuarter' : 'waxingGibbous';
  if (quarterIndex === 2) return isPrincipalPhase ? 'full' : 'waningGibbous';
  return isPrincipalPhase ? 'lastQuarter' : 'waningCrescent';
}

/** The quarter of the lunar cycle, from 0 (after new moon) to 3. */
function getQuarterIndex(timeMs: number): number {
  return Math.floor(getMoonIllumination(new Date(timeMs)).phase * 4);
}
