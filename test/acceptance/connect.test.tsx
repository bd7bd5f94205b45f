import { screen } from '@testing-library/react-native';

import { renderApp, renderConnectedApp } from '@test/helpers/renderApp';
import { openTab, pressButton } from '@test/helpers/userActions';

describe('acceptance check 2: connecting to a nearby device', () => {
  it('lists the device with its signal strength', async () => {
    await renderApp();

    await pressButton('Scan');

    expect(screen.getByRole('button', { name: /^Trigger 4F2A.*−\d\d dBm$/ })).toBeOnTheScreen();
  });

  it('opens Modes after connecting', async () => {
    await renderConnectedApp();

    expect(screen.getByRole('button', { name: 'Timelapse' })).toBeEnabled();
  });

  it('shows the state and the battery', async () => {
    await renderConnectedApp();

    await openTab('Device');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery: 82%')).toBeOnTheScreen();
  });
});
