const MAX_ENTRY_COUNT = 1000;

export interface BoundedLog<Entry> {
  add: (entry: Entry) => void;
  /** Returns a copy, oldest first. */
  getEntries: () => Entry[];
}

/** Keeps the latest MAX_ENTRY_COUNT entries, so that the dev app can run for days. */
export function createBoundedLog<Entry>(): BoundedLog<Entry> {
  const entries: Entry[] = [];
  return {
    add(entry) {
      entries.push(entry);
      if (entries.length > MAX_ENTRY_COUNT) entries.shift();
    },
    getEntries: () => [...entries],
  };
}
