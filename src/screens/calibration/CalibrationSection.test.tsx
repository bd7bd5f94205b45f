import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';
import { advanceTime, changeEnvironment, goBack, pressButton } from '@test/helpers/userActions';

async function startCalibration(modeTitle = 'Laser', isBaseProtocol = false) {
  const { simulator } = await renderConnectedApp(createTestEnvironment({ isBaseProtocol }));
  await pressButton(modeTitle);
  await pressButton('Calibrate');
  return simulator;
}

describe.each([false, true])('with isBaseProtocol=%s', (isBaseProtocol) => {
  it('starts the session with the adopted threshold', async () => {
    const simulator = await startCalibration('Laser', isBaseProtocol);
    simulator.triggerSensor({ reading: 80 });
    simulator.triggerSensor({ reading: 96 });
    await advanceTime(3000);

    await pressButton('Use 48');
    await pressButton('Start');

    expect(screen.getByText('Running')).toBeOnTheScreen();
    expect(screen.getByLabelText('Threshold: 48')).toBeOnTheScreen();
  });

  it.each([
    { name: 'Done', leave: () => pressButton('Done') },
    { name: 'leaving the screen', leave: goBack },
  ])('disarms the device on $name', async ({ leave }) => {
    const simulator = await startCalibration('Laser', isBaseProtocol);

    await leave();

    expect(simulator.getSnapshot().state).toBe('stopped');
  });
});

it('shows live readings without calling the trigger busy', async () => {
  await startCalibration();

  await advanceTime(200);

  expect(screen.getByText(/^Level \d+$/)).toBeOnTheScreen();
  expect(screen.queryByText('The trigger is busy')).toBeNull();
});

it.each([
  { modeTitle: 'Laser', reading: 4, message: 'The laser isn’t reaching the sensor' },
  { modeTitle: 'Sound', reading: 97, message: 'It’s too loud here' },
  { modeTitle: 'Light', reading: 97, message: 'It’s too bright here' },
  { modeTitle: 'Aux', reading: 97, message: 'The level leaves no room for a threshold' },
])('says why $modeTitle has no proposal', async ({ modeTitle, reading, message }) => {
  const simulator = await startCalibration(modeTitle);

  simulator.triggerSensor({ reading });
  await advanceTime(3000);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('says so when no readings come', async () => {
  const simulator = await startCalibration();

  await changeEnvironment(() => simulator.setSilent(true));
  await advanceTime(3000);

  expect(screen.getByText('No readings from the sensor')).toBeOnTheScreen();
});

it('is not offered for a sensor without a threshold', async () => {
  await renderConnectedApp();

  await pressButton('Lightning');

  expect(screen.queryByText('Calibrate')).toBeNull();
});
