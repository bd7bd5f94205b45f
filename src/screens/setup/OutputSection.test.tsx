import { screen } from '@testing-library/react-native';

import { renderConnectedApp, renderModeSetup } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';
import { pressButton, selectOption } from '@test/helpers/userActions';

describe('OutputSection', () => {
  it('configures infrared with the camera brand', async () => {
    const { simulator } = await renderModeSetup('Timelapse');

    await selectOption('Infrared');
    await selectOption('Nikon');
    await pressButton('Start');

    expect(simulator.getSnapshot()).toMatchObject({ outputMethod: 'ir', irBrand: 'nikon' });
  });

  it('configures the flash as the target', async () => {
    const { simulator } = await renderModeSetup('Sound');

    await selectOption('Flash');
    await pressButton('Start');

    expect(simulator.getSnapshot().outputTarget).toBe('flash');
  });

  it('refuses a flash over infrared', async () => {
    await renderModeSetup('Sound');

    await selectOption('Flash');
    await selectOption('Infrared');

    expect(screen.getByText(/^A flash needs the cable/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('disables the choices for a base-protocol device and says why', async () => {
    await renderConnectedApp(createTestEnvironment({ isBaseProtocol: true }));

    await pressButton('Daily timer');

    expect(screen.getByRole('radio', { name: 'Infrared' })).toBeDisabled();
    expect(
      screen.getByText(/has no output settings.*follows the trigger’s own clock/),
    ).toBeOnTheScreen();
  });
});
