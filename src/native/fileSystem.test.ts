import { File, Paths } from 'expo-file-system';

import { createFileSystem } from './fileSystem';

describe('createFileSystem', () => {
  it('writes to the document directory, which the OS never purges', async () => {
    await createFileSystem().writeText('settings.json', 'Ørsta 🌅');

    expect(await new File(Paths.document, 'settings.json').text()).toBe('Ørsta 🌅');
  });

  it('moves a file over an existing one', async () => {
    const fileSystem = createFileSystem();
    await fileSystem.writeText('presets.json', 'old');
    await fileSystem.writeText('presets.tmp', 'new');

    await fileSystem.moveFile('presets.tmp', 'presets.json');

    expect(await fileSystem.readText('presets.json')).toBe('new');
    expect(await fileSystem.hasFile('presets.tmp')).toBe(false);
  });

  it('leaves a moved file alone when its former name is written again', async () => {
    const fileSystem = createFileSystem();
    await fileSystem.writeText('history.tmp', 'first');
    await fileSystem.moveFile('history.tmp', 'history.json');

    await fileSystem.writeText('history.tmp', 'second');

    expect(await fileSystem.readText('history.json')).toBe('first');
  });

  it('rejects when the native write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(createFileSystem().writeText('devices.json', '{}')).rejects.toThrow('ENOSPC');
  });
});
