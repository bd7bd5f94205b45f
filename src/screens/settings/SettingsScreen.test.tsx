import { screen } from '@testing-library/react-native';

import { relaunchApp, renderConnectedApp } from '@test/helpers/renderApp';
import {
  advanceTime,
  fillFields,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@test/helpers/userActions';

async function renderSettings() {
  const app = await renderConnectedApp();
  await openTab('Settings');
  return app;
}

describe('SettingsScreen', () => {
  it('has crash reporting off by default', async () => {
    await renderSettings();

    expect(screen.getByRole('switch', { name: 'Send crash reports' })).not.toBeChecked();
  });

  it('enables crash reporting at launch after an opt-in', async () => {
    const app = await renderSettings();
    await toggleSwitch('Send crash reports');

    const { services } = await relaunchApp(app);

    expect(services.crashReporter.isEnabled()).toBe(true);
  });

  it('applies the light theme', async () => {
    await renderSettings();

    await selectOption('Light');

    expect(screen.getByText('Theme')).toHaveStyle({ color: '#111318' });
  });

  it('delivers no notification when end notifications are off', async () => {
    const { services } = await renderSettings();
    await toggleSwitch('End notifications');

    await openTab('Modes');
    await pressButton('HDR');
    await pressButton('Start');
    await advanceTime(20_000);

    expect(services.notifications.getDelivered()).toEqual([]);
  });

  it('sets the default of the timelapse notification switch', async () => {
    await renderSettings();
    await toggleSwitch('End notifications');

    await openTab('Modes');
    await pressButton('Timelapse');

    expect(screen.getByRole('switch', { name: 'Notify when finished' })).not.toBeChecked();
  });

  it('stores a custom circle of confusion', async () => {
    const app = await renderSettings();
    await selectOption('Custom');
    await fillFields({ 'Circle of confusion': '0,011' });

    await relaunchApp(app);
    await openTab('Settings');

    expect(screen.getByLabelText('Circle of confusion')).toHaveDisplayValue('0.011 mm');
  });
});
