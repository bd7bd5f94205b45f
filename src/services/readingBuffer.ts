import { createEmitter, type Unsubscribe } from './emitter';

/** Six seconds of device readings. */
export const READING_CAPACITY = 120;

/** Keeps a meter or graph below 30 renders a second. */
const PUBLISH_INTERVAL_MS = 34;

/** A ring buffer for values that change too often for the store. It suits useSyncExternalStore. */
export interface ReadingBuffer<Value> {
  addReading: (value: Value) => void;
  clearReadings: () => void;
  /** The number of readings since the last clear, including overwritten ones. */
  getTotalCount: () => number;
  /** The latest published readings, oldest first. */
  getSnapshot: () => readonly Value[];
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createReadingBuffer<Value>(): ReadingBuffer<Value> {
  const changes = createEmitter();
  let values: Value[] = [];
  let totalCount = 0;
  let snapshot: Value[] = [];
  let isPublishScheduled = false;

  function publishSnapshot(): void {
    const oldestIndex = totalCount % READING_CAPACITY;
    snapshot = values.slice(oldestIndex).concat(values.slice(0, oldestIndex));
    changes.emit();
  }

  return {
    addReading(value) {
      values[totalCount % READING_CAPACITY] = value;
      totalCount++;
      if (isPublishScheduled) return;
      isPublishScheduled = true;
      setTimeout(() => {
        isPublishScheduled = false;
        publishSnapshot();
      }, PUBLISH_INTERVAL_MS);
    },
    clearReadings() {
      values = [];
      totalCount = 0;
      publishSnapshot();
    },
    getTotalCount: () => totalCount,
    getSnapshot: () => snapshot,
    subscribe: changes.subscribe,
  };
}
