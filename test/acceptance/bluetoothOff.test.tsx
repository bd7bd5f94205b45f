import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';
import { changeEnvironment, pressButton } from '@test/helpers/userActions';

function renderWithBluetoothOff() {
  const environment = createTestEnvironment();
  environment.services.transport.setBluetoothState('off');
  return renderApp(environment);
}

describe('acceptance check 1: a fresh install with Bluetooth off', () => {
  it('asks to turn on Bluetooth', async () => {
    await renderWithBluetoothOff();

    expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
  });

  it('opens the system settings from the banner', async () => {
    const { services } = await renderWithBluetoothOff();

    await pressButton('Open settings');

    expect(services.permissions.getOpenedPages()).toEqual(['bluetooth']);
  });

  it('removes the banner when Bluetooth is turned on', async () => {
    const { services } = await renderWithBluetoothOff();

    await changeEnvironment(() => services.transport.setBluetoothState('on'));

    expect(screen.queryByText('Turn on Bluetooth')).not.toBeOnTheScreen();
  });
});
