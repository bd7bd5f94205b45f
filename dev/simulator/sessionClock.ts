export interface SessionClock {
  /** The time since the session started; constant after `stop`. */
  getElapsedMs: () => number;
  /** Times are counted from the session's start, so timer delays do not accumulate. */
  scheduleAt: (elapsedMs: number, callback: () => void) => void;
  /** Cancels every scheduled callback. */
  stop: () => void;
}

/** A monotonic clock, which a change of the phone's date or time does not affect. */
export function startSessionClock(): SessionClock {
  const startMs = performance.now();
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let stopMs: number | null = null;

  function getElapsedMs(): number {
    return Math.round((stopMs ?? performance.now()) - startMs);
  }

  return {
    getElapsedMs,
    scheduleAt(elapsedMs, callback) {
      if (stopMs !== null) return;
      const delayMs = Math.max(0, elapsedMs - getElapsedMs());
      const timer = setTimeout(() => {
        timers.delete(timer);
        callback();
      }, delayMs);
      timers.add(timer);
    },
    stop() {
      stopMs ??= performance.now();
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
