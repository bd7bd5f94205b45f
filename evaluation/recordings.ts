import { globSync } from 'node:fs';
import path from 'node:path';

import { createRearmGate } from '@/domain/detectors/rearmGate';

const REARM_MS = 1000;

/** Returns the sorted paths of the files in `directory` that match the glob `pattern`. */
export function listRecordings(directory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: directory })
    .sort()
    .map((relativePath) => path.join(directory, relativePath));
}

/** Returns the detection times of one recording that remain with a re-arm time of 1 s. */
export function applyRearmTime(detectionTimesMs: number[]): number[] {
  const gate = createRearmGate(-Infinity, REARM_MS);
  return detectionTimesMs.filter((timeMs) => gate.acceptDetection(timeMs));
}
