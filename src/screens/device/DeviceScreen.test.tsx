import { screen } from '@testing-library/react-native';

import { createConfig } from '@/domain/modes/modes';
import { relaunchApp, renderApp, renderConnectedApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';
import { advanceTime, changeEnvironment, openTab, pressButton } from '@test/helpers/userActions';

describe('DeviceScreen', () => {
  it('shows the port and the firmware', async () => {
    await renderConnectedApp();

    await openTab('Device');

    expect(screen.getByLabelText('Port: Cable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Firmware: 1.4.0')).toBeOnTheScreen();
  });

  it('shows the port and the firmware of a base-protocol device as unknown', async () => {
    await renderConnectedApp(createTestEnvironment({ isBaseProtocol: true }));

    await openTab('Device');

    expect(screen.getByLabelText('Port: Unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Firmware: Unknown')).toBeOnTheScreen();
  });

  it('reconnects to the last device at launch', async () => {
    await relaunchApp(await renderConnectedApp());

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('offers the app settings when the Bluetooth permission is denied', async () => {
    const { services } = await renderApp();
    services.permissions.setGranted('bluetooth', false);

    await pressButton('Scan');
    await pressButton('Open settings');

    expect(screen.getByText('Allow Bluetooth access')).toBeOnTheScreen();
    expect(services.permissions.getOpenedPages()).toEqual(['app']);
  });

  it('asks for Bluetooth access when the adapter is unauthorized', async () => {
    const { services } = await renderApp();

    await changeEnvironment(() => services.transport.setBluetoothState('unauthorized'));

    expect(screen.getByText('Allow Bluetooth access')).toBeOnTheScreen();
  });

  it('offers the location settings when a scan needs location services', async () => {
    const { services } = await renderApp();
    services.transport.setLocationServicesEnabled(false);

    await pressButton('Scan');
    await pressButton('Open settings');

    expect(screen.getByText('Turn on location services')).toBeOnTheScreen();
    expect(services.permissions.getOpenedPages()).toEqual(['locationServices']);
  });

  it('says what to do when a scan finds nothing', async () => {
    const { simulator, secondSimulator } = await renderApp();
    simulator.setInRange(false);
    secondSimulator.setInRange(false);

    await pressButton('Scan');
    await advanceTime(15_000);

    expect(screen.getByText(/Switch the trigger on, bring it close/)).toBeOnTheScreen();
  });

  it('reports a failed connection', async () => {
    const { services } = await renderApp();
    services.transport.failNextConnects(1);

    await pressButton('Scan');
    await pressButton(/^Trigger 4F2A/);

    expect(screen.getByText('Couldn’t connect')).toBeOnTheScreen();
  });

  it('stays disconnected after the user cancels a reconnect', async () => {
    const { simulator } = await renderConnectedApp();
    await openTab('Device');
    await changeEnvironment(() => simulator.setInRange(false));

    await pressButton('Cancel');
    await changeEnvironment(() => simulator.setInRange(true));

    expect(screen.getByText('No trigger connected')).toBeOnTheScreen();
  });

  it('forgets a remembered device', async () => {
    await relaunchApp(await renderConnectedApp());
    await pressButton('Disconnect');

    await pressButton('Forget Trigger 4F2A');
    await pressButton('Forget');

    expect(screen.queryByText('Trigger 4F2A')).not.toBeOnTheScreen();
  });

  it('stops a session that was started elsewhere after a confirmation', async () => {
    const environment = createTestEnvironment();
    environment.simulator.startFromOtherPhone(createConfig('timelapse'));
    await renderConnectedApp(environment);

    await pressButton('Stop it');
    await pressButton('Stop session');

    expect(environment.simulator.getSnapshot().state).toBe('stopped');
  });

  it('clears the nearby devices when Bluetooth is turned off', async () => {
    const { services } = await renderApp();
    await pressButton('Scan');

    await changeEnvironment(() => services.transport.setBluetoothState('off'));

    expect(screen.queryByText('Nearby triggers')).not.toBeOnTheScreen();
  });
});
