import type { DropletParams } from '../modes/droplet';

/** Counted from the first opening, as `triggerDelayMs` is. */
interface ValveOpening {
  startMs: number;
  endMs: number;
}

export function listValveOpenings(drops: DropletParams['drops']): ValveOpening[] {
  const openings: ValveOpening[] = [];
  let startMs = 0;
  for (const { valveOpenMs, gapMs } of drops) {
    openings.push({ startMs, endMs: startMs + valveOpenMs });
    startMs += valveOpenMs + gapMs;
  }
  return openings;
}
