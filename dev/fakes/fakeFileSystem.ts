import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { FileSystem } from '@/services/storage/fileSystem';

export interface FakeFileSystem extends FileSystem {
  getFiles(): Record<string, string>;
  setFile(fileName: string, text: string): void;
  onChange(listener: () => void): Unsubscribe;
  /** The argument of every `readText` call so far. */
  getReadFileNames(): string[];
  /** On a full disk, a write leaves a truncated file and rejects. */
  setDiskFull(isFull: boolean): void;
  /** Reads of this file reject. Like a damaged sector, the fault moves with the file. */
  setUnreadable(fileName: string): void;
  /**
   * Kills the process when it attempts more than `stepCount` further steps: from then on, no
   * operation takes effect or settles. A write is two steps (half the text, then all of it), and
   * so is a move (delete the target, then rename).
   */
  crashAfterSteps(stepCount: number): void;
}

export function createFakeFileSystem(initialFiles: Record<string, string> = {}): FakeFileSystem {
  const files = new Map(Object.entries(initialFiles));
  const unreadableNames = new Set<string>();
  const readFileNames: string[] = [];
  const changes = createEmitter();
  let isDiskFull = false;
  let remainingStepCount = Infinity;
  let hasCrashed = false;

  function getText(fileName: string): string {
    const text = files.get(fileName);
    if (text === undefined) throw new Error(`ENOENT: no file with fileName=${fileName}`);
    return text;
  }

  function runStep(applyChange: () => void): void {
    hasCrashed ||= remainingStepCount === 0;
    if (hasCrashed) throw new Error('process crashed');
    remainingStepCount -= 1;
    applyChange();
    changes.emit();
  }

  function settleUnlessCrashed<Result>(operation: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      try {
        if (!hasCrashed) resolve(operation());
      } catch (error) {
        if (!hasCrashed) reject(error);
      }
    });
  }

  return {
    hasFile: (fileName) => settleUnlessCrashed(() => files.has(fileName)),
    readText: (fileName) =>
      settleUnlessCrashed(() => {
        readFileNames.push(fileName);
        if (unreadableNames.has(fileName)) throw new Error(`EIO: cannot read fileName=${fileName}`);
        return getText(fileName);
      }),
    writeText: (fileName, text) =>
      settleUnlessCrashed(() => {
        runStep(() => files.set(fileName, text.slice(0, Math.floor(text.length / 2))));
        if (isDiskFull) throw new Error(`ENOSPC: cannot write fileName=${fileName}`);
        runStep(() => files.set(fileName, text));
      }),
    moveFile: (sourceName, targetName) =>
      settleUnlessCrashed(() => {
        const text = getText(sourceName);
        runStep(() => {
          files.delete(targetName);
          unreadableNames.delete(targetName);
        });
        runStep(() => {
          files.delete(sourceName);
          files.set(targetName, text);
          if (unreadableNames.delete(sourceName)) unreadableNames.add(targetName);
        });
      }),
    getFiles: () => Object.fromEntries(files),
    setFile(fileName, text) {
      files.set(fileName, text);
      changes.emit();
    },
    onChange: changes.subscribe,
    getReadFileNames: () => [...readFileNames],
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    setUnreadable(fileName) {
      unreadableNames.add(fileName);
    },
    crashAfterSteps(stepCount) {
      remainingStepCount = stepCount;
    },
  };
}
