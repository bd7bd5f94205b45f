import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';

import { createFakeFileSystem, type FakeFileSystem } from '@dev/fakes/fakeFileSystem';

import { createJsonFile } from './jsonFile';

type Files = Record<string, string>;

const schema = z.object({ title: z.string(), counts: z.array(z.int()) });
const DEFAULT_DATA = { title: 'default', counts: [] };
const OLD_DATA = { title: 'old', counts: [1, 3] };
const NEW_DATA = { title: 'new', counts: [4] };

const OLD_TEXT = '{"version":1,"title":"old","counts":[1,3]}';
const OLDER_TEXT = '{"version":1,"title":"older","counts":[]}';
const TRUNCATED_TEXT = '{"version":1,"tit';
const PARTLY_INVALID_TEXT = '{"version":1,"title":"old","counts":[1,"two",3]}';
const NEWER_VERSION_TEXT = '{"version":2,"name":"newer"}';

/** More than a load's repair and a save take together. */
const MAX_STEP_COUNT = 17;

function openFile(fileSystem: FakeFileSystem) {
  return createJsonFile(fileSystem, 'data', { version: 1, schema, defaultData: DEFAULT_DATA });
}

/** Loads `files` as the next process would. */
function loadFiles(files: Files) {
  return openFile(createFakeFileSystem(files)).load();
}

async function createLoadedFile(files: Files) {
  const fileSystem = createFakeFileSystem(files);
  const file = openFile(fileSystem);
  await file.load();
  return { fileSystem, file };
}

/** Loads `files`, saves NEW_DATA, and returns what a crash after `stepCount` steps leaves. */
async function crashDuringLoadAndSave(files: Files, stepCount: number) {
  const fileSystem = createFakeFileSystem(files);
  const file = openFile(fileSystem);
  let isSaved = false;
  fileSystem.crashAfterSteps(stepCount);
  void file.load();
  void file.save(NEW_DATA).then(() => (isSaved = true));
  await setImmediate();
  return { remainingFiles: fileSystem.getFiles(), isSaved };
}

describe.each<[string, Files, object, string | null, string[]]>([
  ['no file', {}, DEFAULT_DATA, null, []],
  ['a valid file', { data: OLD_TEXT, 'data.bak': OLDER_TEXT }, OLD_DATA, null, []],
  ['an interrupted write', { data: OLD_TEXT, 'data.tmp': TRUNCATED_TEXT }, OLD_DATA, null, []],
  ['an interrupted move', { 'data.tmp': OLD_TEXT, 'data.bak': OLDER_TEXT }, OLD_DATA, null, []],
  [
    'a truncated file',
    { data: TRUNCATED_TEXT, 'data.bak': OLD_TEXT },
    OLD_DATA,
    'unreadable',
    [TRUNCATED_TEXT],
  ],
  [
    'an empty file and an invalid backup',
    { data: '', 'data.bak': '[]' },
    DEFAULT_DATA,
    'unreadable',
    ['', '[]'],
  ],
  [
    'an invalid record',
    { data: PARTLY_INVALID_TEXT },
    OLD_DATA,
    'partlyInvalid',
    [PARTLY_INVALID_TEXT],
  ],
  [
    'a truncated file and a partly invalid backup',
    { data: TRUNCATED_TEXT, 'data.bak': PARTLY_INVALID_TEXT },
    OLD_DATA,
    'unreadable',
    [TRUNCATED_TEXT, PARTLY_INVALID_TEXT],
  ],
  [
    'a newer version',
    { data: NEWER_VERSION_TEXT },
    DEFAULT_DATA,
    'newerVersion',
    [NEWER_VERSION_TEXT],
  ],
])('with %s', (_, files, expectedData, expectedProblem, preservedTexts) => {
  it(`loads what is usable, with problem=${expectedProblem}`, async () => {
    expect(await loadFiles(files)).toEqual({ data: expectedData, problem: expectedProblem });
  });

  it('finds the same data and no problem at the next load', async () => {
    const { fileSystem } = await createLoadedFile(files);

    expect(await loadFiles(fileSystem.getFiles())).toEqual({ data: expectedData, problem: null });
  });

  it('loses nothing in a crash at any step of the repair or of a save', async () => {
    for (let stepCount = 0; stepCount <= MAX_STEP_COUNT; stepCount++) {
      const { remainingFiles, isSaved } = await crashDuringLoadAndSave(files, stepCount);

      const { data } = await loadFiles(remainingFiles);
      expect(isSaved ? [NEW_DATA] : [expectedData, NEW_DATA]).toContainEqual(data);
      expect(Object.values(remainingFiles)).toEqual(expect.arrayContaining(preservedTexts));
      expect(isSaved || stepCount < MAX_STEP_COUNT).toBe(true);
    }
  });
});

it('resets an invalid value and keeps the others', async () => {
  const { data } = await loadFiles({ data: '{"version":1,"title":7,"counts":[1]}' });

  expect(data).toEqual({ title: 'default', counts: [1] });
});

it('preserves a file that cannot be read', async () => {
  const fileSystem = createFakeFileSystem({ data: OLD_TEXT });
  fileSystem.setUnreadable('data');

  const { problem } = await openFile(fileSystem).load();

  expect(problem).toBe('unreadable');
  expect(fileSystem.getFiles()).toEqual({ 'data.preserved-1': OLD_TEXT });
});

it('never overwrites a preserved file', async () => {
  const { fileSystem } = await createLoadedFile({ data: TRUNCATED_TEXT });
  fileSystem.setFile('data', NEWER_VERSION_TEXT);

  await openFile(fileSystem).load();

  expect(fileSystem.getFiles()).toEqual({
    'data.preserved-1': TRUNCATED_TEXT,
    'data.preserved-2': NEWER_VERSION_TEXT,
  });
});

describe('on a full disk', () => {
  it('rejects a save and keeps the previous data', async () => {
    const { fileSystem, file } = await createLoadedFile({ data: OLD_TEXT });
    fileSystem.setDiskFull(true);

    await expect(file.save(NEW_DATA)).rejects.toThrow('ENOSPC');

    expect(await loadFiles(fileSystem.getFiles())).toEqual({ data: OLD_DATA, problem: null });
  });

  it('completes a failed repair at the next save', async () => {
    const fileSystem = createFakeFileSystem({ data: PARTLY_INVALID_TEXT });
    const file = openFile(fileSystem);
    fileSystem.setDiskFull(true);
    await file.load();

    fileSystem.setDiskFull(false);
    await file.save(OLD_DATA);

    expect(fileSystem.getFiles()).toEqual({
      data: OLD_TEXT,
      'data.preserved-1': PARTLY_INVALID_TEXT,
    });
  });
});

it('queues one write for any number of waiting saves', async () => {
  const { fileSystem, file } = await createLoadedFile({});

  const saves = [DEFAULT_DATA, NEW_DATA, OLD_DATA].map(file.save);
  await Promise.all(saves);

  expect(new Set(saves).size).toBe(1);
  expect(fileSystem.getFiles()).toEqual({ data: OLD_TEXT });
});
