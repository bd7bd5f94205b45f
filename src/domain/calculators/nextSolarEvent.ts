import { type Coordinates } from '@/domain/coordinates';
import { DAY_MS } from '@/domain/time';

import { findSolarEvents, type SolarEvent, type SolarEventKind } from './solar';

const SEARCH_WINDOW_MS = 4 * DAY_MS;
/** Every kind occurs at least once a year at every latitude. */
const SEARCH_LIMIT_MS = 370 * DAY_MS;

/**
 * Returns the first event of one of `kinds` after `afterMs`; null only if `kinds` is empty.
 * The result holds until its `timeMs`, so a countdown need not repeat the search on every tick.
 */
export function findNextSolarEvent(
  location: Coordinates,
  afterMs: number,
  kinds: readonly SolarEventKind[],
): SolarEvent | null {
  for (
    let startMs = afterMs + 1;
    startMs < afterMs + SEARCH_LIMIT_MS;
    startMs += SEARCH_WINDOW_MS
  ) {
    const events = findSolarEvents(location, startMs, startMs + SEARCH_WINDOW_MS);
    const nextEvent = events.find(({ kind }) => kinds.includes(kind));
    if (nextEvent) return nextEvent;
  }
  return null;
}
