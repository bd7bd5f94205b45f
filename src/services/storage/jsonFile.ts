import { Mutex } from 'async-mutex';

import type { FileSystem } from './fileSystem';
import {
  type DocumentFormat,
  type DocumentProblem,
  type ParsedDocument,
  parseDocument,
} from './parseDocument';

export interface LoadResult<Data> {
  data: Data;
  /** Why a file was preserved under another name, if one was. */
  problem: DocumentProblem | null;
}

export interface JsonFile<Data> {
  /** Never rejects. Call it once, before the first save. */
  load(): Promise<LoadResult<Data>>;
  /** Resolves when `data`, or data from a later call, is on disk. */
  save(data: Data): Promise<void>;
}

/**
 * A JSON file that survives a crash at any step of a save, although no step is atomic: at every
 * moment the first readable one of the main, temporary and backup files holds a complete version.
 */
export function createJsonFile<Data extends object>(
  fileSystem: FileSystem,
  fileName: string,
  format: DocumentFormat<Data>,
): JsonFile<Data> {
  const temporaryName = `${fileName}.tmp`;
  const backupName = `${fileName}.bak`;
  const mutex = new Mutex();
  /** Moves that the load found necessary. No save proceeds before they have succeeded. */
  const pendingMoves = new Map<string, string>();
  let nextBackupName = backupName;
  let latestData = format.defaultData;
  let savedData: Data | null = null;

  async function readDocument(name: string): Promise<ParsedDocument<Data>> {
    try {
      if (!(await fileSystem.hasFile(name))) return { data: null, problem: null };
      return parseDocument(await fileSystem.readText(name), format);
    } catch {
      // A truncated temporary file is the normal remainder of an interrupted save.
      return { data: null, problem: name === temporaryName ? null : 'unreadable' };
    }
  }

  async function applyPendingMoves(): Promise<void> {
    for (const [sourceName, targetName] of pendingMoves) {
      await fileSystem.moveFile(sourceName, targetName);
      pendingMoves.delete(sourceName);
    }
  }

  async function writeDocument(data: Data): Promise<void> {
    if (data === savedData) return;
    await applyPendingMoves();
    await fileSystem.writeText(temporaryName, JSON.stringify({ version: format.version, ...data }));
    if (await fileSystem.hasFile(fileName)) await fileSystem.moveFile(fileName, nextBackupName);
    nextBackupName = backupName;
    pendingMoves.set(temporaryName, fileName);
    await applyPendingMoves();
    savedData = data;
  }

  async function loadDocument(): Promise<LoadResult<Data>> {
    const result: LoadResult<Data> = { data: format.defaultData, problem: null };
    for (const name of [fileName, temporaryName, backupName]) {
      const { data, problem } = await readDocument(name);
      const preservedName = `${name}.preserved-${Date.now()}`;
      result.problem ??= problem;
      if (data === null) {
        if (problem) pendingMoves.set(name, preservedName);
        continue;
      }
      result.data = data;
      if (name !== fileName) pendingMoves.set(name, fileName);
      // A partly invalid file moves aside only after its valid records have been written again.
      if (problem) nextBackupName = preservedName;
      break;
    }
    const repair = nextBackupName === backupName ? applyPendingMoves() : writeDocument(result.data);
    // The next save repeats a repair that fails here, and reports its error.
    await Promise.allSettled([repair]);
    return result;
  }

  return {
    load: () => mutex.runExclusive(loadDocument),
    save(data) {
      latestData = data;
      return mutex.runExclusive(() => writeDocument(latestData));
    },
  };
}
