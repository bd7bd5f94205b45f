import { screen } from '@testing-library/react-native';

import { relaunchApp, renderModeSetup, type TestApp } from '@test/helpers/renderApp';
import { fillFields, openTab, pressButton, selectOption } from '@test/helpers/userActions';

async function relaunchToPresets(app: TestApp) {
  const relaunchedApp = await relaunchApp(app);
  await openTab('Modes');
  await pressButton('Presets');
  return relaunchedApp;
}

async function savePresetAndRelaunch() {
  const app = await renderModeSetup('Timelapse', { Interval: '8', Shots: '720' });
  await pressButton('Save as preset');
  await fillFields({ Name: 'Sunset TL' });
  await pressButton('Save');
  return relaunchToPresets(app);
}

describe('acceptance check 11: the preset "Sunset TL"', () => {
  it('is listed after a restart', async () => {
    await savePresetAndRelaunch();

    expect(screen.getByText('Sunset TL')).toBeOnTheScreen();
  });

  it('loads its values', async () => {
    await savePresetAndRelaunch();
    await pressButton(/^Clouds/);

    await selectOption('Sunset TL');

    expect(screen.getByLabelText('Interval')).toHaveDisplayValue('8 s');
    expect(screen.getByLabelText('Shots')).toHaveDisplayValue('720');
  });

  it('is gone once deleted', async () => {
    const app = await savePresetAndRelaunch();

    await pressButton('Edit Sunset TL');
    await pressButton('Delete');
    await pressButton('Delete preset');
    await relaunchToPresets(app);

    expect(screen.queryByText('Sunset TL')).not.toBeOnTheScreen();
  });
});
