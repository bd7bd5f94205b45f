import type { Unsubscribe } from '@/services/emitter';

import type { Simulator } from './simulator';

const CONNECT_LATENCY_MS = 20;

/**
 * Calls `onAdvertising` once, CONNECT_LATENCY_MS after the device is first advertising. No timer
 * runs while it is not.
 */
export function waitForAdvertising(simulator: Simulator, onAdvertising: () => void): Unsubscribe {
  const unsubscribe = simulator.subscribe(updateTimer);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopWaiting(): void {
    unsubscribe();
    clearTimeout(timer);
  }

  function updateTimer(): void {
    if (simulator.isAdvertising()) {
      timer ??= setTimeout(() => {
        stopWaiting();
        onAdvertising();
      }, CONNECT_LATENCY_MS);
    } else {
      clearTimeout(timer);
      timer = undefined;
    }
  }

  updateTimer();
  return stopWaiting;
}
