import { Mutex } from 'async-mutex';

import type { FileSystem } from './fileSystem';
import {
  type DocumentFormat,
  type DocumentProblem,
  type ParsedDocument,
  parseDocument,
} from './parseDocument';

interface LoadResult<Data> {
  data: Data;
  /** Why a file was preserved under another name, if one was. */
  problem: DocumentProblem | null;
}

export interface JsonFile<Data> {
  /** Never rejects. Call it before the first save. */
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
  /** Moves that a load or a failed save left to do. No save proceeds before they have succeeded. */
  const pendingMoves = new Set<() => Promise<void>>();
  let isMainPartlyInvalid = false;
  let latestData = format.defaultData;
  let savedData: Data | null = null;
  let queuedSave: Promise<void> | null = null;

  async function readDocument(name: string): Promise<ParsedDocument<Data>> {
    try {
      if (!(await fileSystem.hasFile(name))) return { data: null, problem: null };
      return parseDocument(await fileSystem.readText(name), format);
    } catch {
      // A truncated temporary file is the normal remainder of an interrupted save.
      return { data: null, problem: name === temporaryName ? null : 'unreadable' };
    }
  }

  async function preserveFile(name: string): Promise<void> {
    let index = 1;
    while (await fileSystem.hasFile(`${name}.preserved-${index}`)) index++;
    await fileSystem.moveFile(name, `${name}.preserved-${index}`);
  }

  async function applyPendingMoves(): Promise<void> {
    for (const applyMove of pendingMoves) {
      await applyMove();
      pendingMoves.delete(applyMove);
    }
  }

  async function writeDocument(data: Data): Promise<void> {
    if (data === savedData) return;
    savedData = null;
    await applyPendingMoves();
    await fileSystem.writeText(temporaryName, JSON.stringify({ version: format.version, ...data }));
    // A partly invalid file moves aside only now that its valid records have been written again.
    if (isMainPartlyInvalid) await preserveFile(fileName);
    else if (await fileSystem.hasFile(fileName)) await fileSystem.moveFile(fileName, backupName);
    isMainPartlyInvalid = false;
    pendingMoves.add(() => fileSystem.moveFile(temporaryName, fileName));
    await applyPendingMoves();
    savedData = data;
  }

  async function loadDocument(): Promise<LoadResult<Data>> {
    const result: LoadResult<Data> = { data: format.defaultData, problem: null };
    pendingMoves.clear();
    for (const name of [fileName, temporaryName, backupName]) {
      const { data, problem } = await readDocument(name);
      result.problem ??= problem;
      if (data === null) {
        if (problem) pendingMoves.add(() => preserveFile(name));
        continue;
      }
      result.data = data;
      if (name !== fileName) pendingMoves.add(() => fileSystem.moveFile(name, fileName));
      isMainPartlyInvalid = problem !== null;
      break;
    }
    const repair = isMainPartlyInvalid ? writeDocument(result.data) : applyPendingMoves();
    // The next save repeats a repair that fails here, and reports its error.
    await Promise.allSettled([repair]);
    return result;
  }

  return {
    load: () => mutex.runExclusive(loadDocument),
    save(data) {
      latestData = data;
      // Calls share one queued write, so changes that outpace the disk build no backlog.
      queuedSave ??= mutex.runExclusive(() => {
        queuedSave = null;
        return writeDocument(latestData);
      });
      return queuedSave;
    },
  };
}
