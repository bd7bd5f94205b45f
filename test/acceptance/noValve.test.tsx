import { screen } from '@testing-library/react-native';

import { renderModeSetup } from '@test/helpers/renderApp';
import { advanceTime, pressButton } from '@test/helpers/userActions';

async function startDropletWithoutValve() {
  const app = await renderModeSetup('Droplet');
  app.simulator.setValveConnected(false);
  await pressButton('Start');
  return app;
}

describe('acceptance check 6: Droplet without the valve kit', () => {
  it('asks to connect the valve kit', async () => {
    await startDropletWithoutValve();

    expect(screen.getByText('Connect the valve kit')).toBeOnTheScreen();
  });

  it('ends in the error state', async () => {
    await startDropletWithoutValve();

    expect(screen.getByText('Error')).toBeOnTheScreen();
  });

  it('runs again once the kit is connected', async () => {
    const { simulator } = await startDropletWithoutValve();
    simulator.setValveConnected(true);

    await pressButton('Run again');
    await advanceTime(1000);

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });
});
