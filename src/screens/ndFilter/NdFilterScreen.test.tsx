import { screen } from '@testing-library/react-native';

import { openCalculator } from '@test/helpers/openCalculator';
import { relaunchApp, renderApp, renderConnectedApp } from '@test/helpers/renderApp';
import { fillFields, pressButton, toggleSwitch } from '@test/helpers/userActions';

const ND8 = 'ND8, 0.9 · 3 stops';

async function stackTwoNd8Filters() {
  const app = await renderApp();
  await openCalculator('ND filter', { 'Base exposure': '1/2' });
  await pressButton(ND8);
  await toggleSwitch('Stack filters');
  await pressButton(ND8);
  return app;
}

describe('a stack', () => {
  it('can hold the same filter twice', async () => {
    await stackTwoNd8Filters();

    expect(screen.getByLabelText('Exposure with filter: 32 s')).toBeOnTheScreen();
  });

  it('loses one filter at a time', async () => {
    await stackTwoNd8Filters();

    await pressButton('Remove the last filter');

    expect(screen.getByLabelText('Exposure with filter: 4 s')).toBeOnTheScreen();
  });

  it('is replaced by typed stops', async () => {
    await stackTwoNd8Filters();

    await fillFields({ Stops: '2 1/2' });

    expect(screen.getByLabelText('Exposure with filter: 2.8 s')).toBeOnTheScreen();
    expect(screen.queryByText('ND8 + ND8')).not.toBeOnTheScreen();
  });

  it('is kept across a relaunch', async () => {
    const app = await stackTwoNd8Filters();

    await relaunchApp(app);
    await openCalculator('ND filter');

    expect(screen.getByText('ND8 + ND8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Exposure with filter: 32 s')).toBeOnTheScreen();
  });
});

describe('Use in Bulb', () => {
  it('sends the exposure that was shown', async () => {
    const { simulator } = await renderConnectedApp();
    await openCalculator('ND filter', { 'Base exposure': '1/60', Stops: '10' });

    await pressButton('Use in Bulb');
    await pressButton('Start');

    expect(simulator.getReceivedLines()).toContain(
      '{"op":"start","mode":"bulb","params":{"exposureS":17}}',
    );
  });

  it.each([
    ['1/1000', '3', 'Bulb starts at 1/20 s. Set this speed on the camera.'],
    ['1', '20', 'Bulb ends at 24 h. Use fewer stops.'],
  ])(
    'says why it is unavailable for %s s and %s stops',
    async (baseText, stopsText, expectedText) => {
      await renderApp();

      await openCalculator('ND filter', { 'Base exposure': baseText, Stops: stopsText });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Use in Bulb' })).toBeDisabled();
    },
  );
});
