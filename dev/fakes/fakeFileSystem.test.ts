import { createFakeFileSystem } from './fakeFileSystem';

async function hasSettled(promise: Promise<unknown>): Promise<boolean> {
  const nextMacrotask = new Promise<boolean>((resolve) => setImmediate(resolve, false));
  return Promise.race([Promise.allSettled([promise]).then(() => true), nextMacrotask]);
}

describe('createFakeFileSystem', () => {
  it('leaves a truncated file and rejects when the disk is full', async () => {
    const fileSystem = createFakeFileSystem();
    fileSystem.setDiskFull(true);

    await expect(fileSystem.writeText('a', '1234')).rejects.toThrow('ENOSPC');

    expect(fileSystem.getFiles()).toEqual({ a: '12' });
  });

  it.each([
    [0, { b: 'old' }],
    [1, { a: '12', b: 'old' }],
    [2, { a: '1234', b: 'old' }],
    [3, { a: '1234' }],
  ])('never settles a write and a move that crash after %i steps', async (stepCount, expected) => {
    const fileSystem = createFakeFileSystem({ b: 'old' });
    fileSystem.crashAfterSteps(stepCount);

    const save = fileSystem.writeText('a', '1234').then(() => fileSystem.moveFile('a', 'b'));

    expect(await hasSettled(save)).toBe(false);
    expect(fileSystem.getFiles()).toEqual(expected);
  });

  it('never settles a read after a crash', async () => {
    const fileSystem = createFakeFileSystem({ a: 'old' });
    fileSystem.crashAfterSteps(0);
    void fileSystem.writeText('a', 'new');

    expect(await hasSettled(fileSystem.readText('a'))).toBe(false);
  });

  it('keeps a file unreadable under its new name', async () => {
    const fileSystem = createFakeFileSystem({ a: 'old' });
    fileSystem.setUnreadable('a');

    await fileSystem.moveFile('a', 'b');

    await expect(fileSystem.readText('b')).rejects.toThrow('EIO');
  });
});
