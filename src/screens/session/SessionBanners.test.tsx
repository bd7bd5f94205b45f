import { screen } from '@testing-library/react-native';

import { renderModeSetup, renderRunningSession } from '@test/helpers/renderApp';
import { advanceTime, changeEnvironment, pressButton, pressStop } from '@test/helpers/userActions';

async function stopWhileOutOfRange() {
  const app = await renderRunningSession('HDR');
  await changeEnvironment(() => app.simulator.setInRange(false));
  await pressStop();
  return app;
}

describe('the banners of a session', () => {
  it('say that the device is still shooting after a Stop out of range', async () => {
    await stopWhileOutOfRange();

    expect(screen.getByText('The trigger is still shooting')).toBeOnTheScreen();
  });

  it('say that a session was ended without its device', async () => {
    await stopWhileOutOfRange();

    await pressButton('End without the trigger');
    await pressButton('End session');

    expect(screen.getByText('Ended without the trigger')).toBeOnTheScreen();
  });

  it('warn of a silent device within two frame periods', async () => {
    const { simulator } = await renderRunningSession('Star trail', {
      Exposure: '90',
      Frames: '10',
      Gap: '5',
    });

    simulator.setSilent(true);
    await advanceTime(189_000);

    expect(screen.getByText('The trigger isn’t answering')).toBeOnTheScreen();
  });

  it('say that the device restarted', async () => {
    const { simulator } = await renderRunningSession('Timelapse');

    await changeEnvironment(() => simulator.restart());

    expect(screen.getByText('The trigger restarted')).toBeOnTheScreen();
  });

  it('ask for Bluetooth when it is switched off', async () => {
    const { services } = await renderRunningSession('Timelapse');

    await changeEnvironment(() => services.transport.setBluetoothState('off'));

    expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
  });

  it('warn of a low battery', async () => {
    const { simulator } = await renderRunningSession('Timelapse');

    await changeEnvironment(() => simulator.setBatteryPct(12));

    expect(screen.getByText('Trigger battery is low (12%)')).toBeOnTheScreen();
  });

  it('show an unknown error code', async () => {
    const { simulator } = await renderRunningSession('Timelapse');
    const bytes = new TextEncoder().encode('{"ev":"error","code":"OVERHEAT"}\n');

    await changeEnvironment(() => simulator.sendRawBytes(bytes));

    expect(screen.getByText('The trigger reported “OVERHEAT”')).toBeOnTheScreen();
  });

  it.each([
    ['notifications', 'Notifications are off'],
    ['exactAlarms', 'The end notification may be late'],
  ] as const)('say that the permission %s is missing', async (name, expectedTitle) => {
    const { services } = await renderModeSetup('Timelapse');
    services.permissions.setGranted(name, false);

    await pressButton('Start');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
