import { findSolarEvents, type SolarEvent } from './solar';
import { isInRange } from './timeRange';
import { type CalendarDate, getDayBounds, type TimeZone } from './timeZone';
import type { Coordinates } from '../coordinates';
import { createConfig, type ModeConfig } from '../modes/modes';
import type { TimelapseParams } from '../modes/timelapse';
import { convertToMs, DAY_MS, MINUTE_MS } from '../time';

/** The limit of a timelapse's `startDelayS`. */
export const MAX_START_DELAY_MS = DAY_MS;

/** A timelapse whose first shot is `leadTimeMin` before `event`. */
export interface SolarStart {
  event: SolarEvent;
  leadTimeMin: number;
}

/** `withinLeadTime`: the first shot is overdue, but the event is still to come. */
export type SolarStartState = 'tooEarly' | 'ready' | 'withinLeadTime' | 'passed';

/** Today stands for the next 24 hours, so that an evening offers the coming sunrise. */
export function listStartEvents(
  location: Coordinates,
  pickedDate: CalendarDate | null,
  timeZone: TimeZone,
  nowMs: number,
): SolarEvent[] {
  const bounds = pickedDate === null ? null : getDayBounds(pickedDate, timeZone);
  return bounds === null || isInRange(nowMs, bounds)
    ? findSolarEvents(location, nowMs, nowMs + MAX_START_DELAY_MS)
    : findSolarEvents(location, bounds.startMs, bounds.endMs);
}

export function getFirstShotMs({ event, leadTimeMin }: SolarStart): number {
  return event.timeMs - leadTimeMin * MINUTE_MS;
}

export function getSolarStartState(start: SolarStart, nowMs: number): SolarStartState {
  if (nowMs > start.event.timeMs) return 'passed';
  const delayMs = getFirstShotMs(start) - nowMs;
  if (delayMs < 0) return 'withinLeadTime';
  return delayMs > MAX_START_DELAY_MS ? 'tooEarly' : 'ready';
}

/** Returns the delay of a session that starts at `nowMs`, or null if no delay reaches the event. */
export function calculateStartDelayS(start: SolarStart, nowMs: number): number | null {
  const state = getSolarStartState(start, nowMs);
  if (state === 'passed' || state === 'tooEarly') return null;
  return Math.max(0, Math.round((getFirstShotMs(start) - nowMs) / 1000));
}

/** Returns the timelapse `config` with the delay for `nowMs`, or null if there is none. */
export function applySolarStart(
  config: ModeConfig,
  start: SolarStart,
  nowMs: number,
): ModeConfig | null {
  const startDelayS = calculateStartDelayS(start, nowMs);
  if (startDelayS === null) return null;
  return createConfig('timelapse', { ...config.params, startDelayS }, config.outputTarget);
}

/**
 * Returns null if the timelapse reaches the event. Otherwise returns the shot count that puts the
 * event in its middle.
 */
export function proposeShotCount(
  { intervalS, shots }: TimelapseParams,
  start: SolarStart,
  nowMs: number,
): number | null {
  const leadMs = start.event.timeMs - Math.max(getFirstShotMs(start), nowMs);
  const leadIntervalCount = Math.ceil(leadMs / convertToMs(intervalS));
  return shots > leadIntervalCount ? null : 2 * leadIntervalCount;
}
