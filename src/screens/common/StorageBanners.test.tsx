import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';
import { openTab, pressButton, selectOption } from '@test/helpers/userActions';

async function changeSettingOnFullDisk() {
  const app = await renderApp();
  app.fileSystem.setDiskFull(true);
  await openTab('Settings');
  await selectOption('Imperial');
  return app;
}

describe('StorageBanners', () => {
  it('shows a failed save', async () => {
    await changeSettingOnFullDisk();

    expect(screen.getByText('Couldn’t save your settings')).toBeOnTheScreen();
  });

  it('saves again on request', async () => {
    const { fileSystem } = await changeSettingOnFullDisk();
    fileSystem.setDiskFull(false);

    await pressButton('Try again');

    expect(fileSystem.getFiles()['settings.json']).toContain('"units":"imperial"');
    expect(screen.queryByText(/Couldn’t save/)).not.toBeOnTheScreen();
  });

  it.each([
    ['a truncated file', '{"version":1,"pres', /^The file was damaged/],
    [
      'an invalid record',
      '{"version":1,"presets":[7],"lastConfigs":[]}',
      /^Damaged entries were left out/,
    ],
    ['a newer version', '{"version":2}', /^The file comes from a newer version/],
  ])('tells the user about %s', async (_, text, expectedMessage) => {
    await renderApp(createTestEnvironment({ files: { 'presets.json': text } }));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
