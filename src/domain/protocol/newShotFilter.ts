import type { DeviceEvent } from './events';

/** In a `status` reply, `shot` follows `battery` within this time. An unsolicited `battery` stands alone. */
const MAX_REPLY_GAP_MS = 1000;

/**
 * Returns a function that takes every event in order, and returns true for a shot that has just
 * been taken. The count in a `status` reply is no such shot, even if it is higher than the last.
 */
export function createNewShotFilter(): (event: DeviceEvent, timeMs: number) => boolean {
  let batteryTimeMs = -Infinity;
  let previousCount = 0;

  return (event, timeMs) => {
    if (event.ev === 'battery') batteryTimeMs = timeMs;
    if (event.ev === 'state' && event.s === 'armed') previousCount = 0;
    if (event.ev !== 'shot') return false;
    const isNewShot = event.n > previousCount && timeMs - batteryTimeMs > MAX_REPLY_GAP_MS;
    batteryTimeMs = -Infinity;
    previousCount = event.n;
    return isNewShot;
  };
}
