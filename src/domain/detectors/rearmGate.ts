export interface RearmGate {
  /** Returns true if a detection at `timeMs` may fire, and then closes the gate for `rearmMs`. */
  acceptDetection(timeMs: number): boolean;
}

/** Rejects detections before `armedAtMs`, and for `rearmMs` after each accepted one. */
export function createRearmGate(armedAtMs: number, rearmMs: number): RearmGate {
  let opensAtMs = armedAtMs;
  return {
    acceptDetection(timeMs) {
      if (timeMs < opensAtMs) return false;
      opensAtMs = timeMs + rearmMs;
      return true;
    },
  };
}
