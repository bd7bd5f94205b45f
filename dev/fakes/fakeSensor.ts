import type { Sensor, SensorListener } from '@/services/sensor';

const BATCH_INTERVAL_MS = 50;

export interface FakeSensor<Sample> extends Sensor<Sample> {
  /** Returns true while it has a subscriber. */
  isActive(): boolean;
  /** Samples are dropped during an interruption. A later subscriber is told of it at once. */
  setInterrupted(isInterrupted: boolean): void;
  /** Reports a failure and ends every subscription. */
  emitError(): void;
}

interface SampleSource<Sample> {
  samplePeriodMs: number;
  createSample(timeMs: number): Sample;
  /** Called when the first subscriber arrives. */
  onStart?(): void;
}

export function createFakeSensor<Sample>(source: SampleSource<Sample>): FakeSensor<Sample> {
  const listeners = new Set<SensorListener<Sample>>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let isInterrupted = false;
  let elapsedMs = 0;
  let sampleCount = 0;

  function emitBatch(): void {
    elapsedMs += BATCH_INTERVAL_MS;
    while ((sampleCount + 1) * source.samplePeriodMs <= elapsedMs) {
      sampleCount += 1;
      const sample = source.createSample(sampleCount * source.samplePeriodMs);
      if (!isInterrupted) listeners.forEach((listener) => listener.onSample(sample));
    }
  }

  function removeListener(listener: SensorListener<Sample>): void {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  }

  return {
    subscribe(listener) {
      if (listeners.size === 0) {
        source.onStart?.();
        timer = setInterval(emitBatch, BATCH_INTERVAL_MS);
      }
      listeners.add(listener);
      if (isInterrupted) listener.onInterruptionChange(true);
      return () => removeListener(listener);
    },
    isActive: () => listeners.size > 0,
    setInterrupted(value) {
      isInterrupted = value;
      listeners.forEach((listener) => listener.onInterruptionChange(value));
    },
    emitError() {
      for (const listener of [...listeners]) {
        removeListener(listener);
        listener.onError(new Error('simulated sensor failure'));
      }
    },
  };
}
