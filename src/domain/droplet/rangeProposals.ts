import { type DelayRange, getFrameDelayMs } from './sweep';
import { type DropletParams, MAX_TRIGGER_DELAY_MS } from '../modes/droplet';
import { listValveOpenings } from '../planning/valveOpenings';

/** Roughly how long a splash develops after its drop lands. */
const SPLASH_DURATION_MS = 120;

const FIRST_RANGE_STEP_COUNT = 25;
const ROUNDING_MS = 5;

/** A finer sweep divides the step by this. */
const REFINEMENT_FACTOR = 5;

/** Returns a coarse range from the first drop's landing to the end of the last drop's splash. */
export function proposeFirstRange(fallTimeMs: number, drops: DropletParams['drops']): DelayRange {
  const lastReleaseMs = listValveOpenings(drops).at(-1)?.startMs ?? 0;
  const fromMs = Math.floor(fallTimeMs / ROUNDING_MS) * ROUNDING_MS;
  const toMs = Math.min(fromMs + lastReleaseMs + SPLASH_DURATION_MS, MAX_TRIGGER_DELAY_MS);
  const stepMs = Math.ceil((toMs - fromMs) / FIRST_RANGE_STEP_COUNT / ROUNDING_MS) * ROUNDING_MS;
  return { fromMs, toMs, stepMs };
}

/**
 * Returns a range between the frame's neighbors that includes the frame's own delay, or null if
 * the step is already the device's resolution of 1 ms.
 */
export function proposeFinerRange(range: DelayRange, frameNumber: number): DelayRange | null {
  if (range.stepMs === 1) return null;
  const delayMs = getFrameDelayMs(range, frameNumber);
  const stepMs = Math.ceil(range.stepMs / REFINEMENT_FACTOR);
  const getOffsetMs = (maxOffsetMs: number): number =>
    Math.floor(Math.min(range.stepMs, maxOffsetMs) / stepMs) * stepMs;
  return {
    fromMs: delayMs - getOffsetMs(delayMs),
    toMs: delayMs + getOffsetMs(MAX_TRIGGER_DELAY_MS - delayMs),
    stepMs,
  };
}
