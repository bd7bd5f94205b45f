import { screen } from '@testing-library/react-native';

import { renderModeSetup, renderRunningSession } from '@test/helpers/renderApp';
import { advanceTime, changeEnvironment, toggleCheckbox } from '@test/helpers/userActions';

describe.each([
  ['Laser', '{"op":"start","mode":"laser","params":{"threshold":50,"delayUs":0,"rearmMs":1000}}'],
  ['Sound', '{"op":"start","mode":"sound","params":{"threshold":50,"delayUs":0,"rearmMs":1000}}'],
  [
    'Light',
    '{"op":"start","mode":"light","params":{"threshold":50,"delayUs":0,"rearmMs":1000,"direction":"high"}}',
  ],
  ['Lightning', '{"op":"start","mode":"lightning","params":{"sensitivity":5,"preFocus":true}}'],
  ['PIR', '{"op":"start","mode":"pir","params":{"rearmS":5}}'],
  ['Aux', '{"op":"start","mode":"aux","params":{"threshold":50,"direction":"high"}}'],
  ['Fusion', '{"op":"start","mode":"fusion","params":{"sensors":["sound","light"],"logic":"any"}}'],
])('%s', (title, expectedCommand) => {
  it('arms the device, which shoots on a sensor event', async () => {
    const { simulator } = await renderRunningSession(title);
    await advanceTime(500);

    await changeEnvironment(() => simulator.triggerSensor());

    expect(simulator.getReceivedLines()).toContain(expectedCommand);
    expect(screen.getByLabelText('1 shot')).toBeOnTheScreen();
  });
});

describe('a sensor session', () => {
  it('shows the live level beside the threshold', async () => {
    await renderRunningSession('Laser');

    await advanceTime(500);

    expect(screen.getByText(/^Level \d+$/)).toBeOnTheScreen();
    expect(screen.getByText('Threshold 50')).toBeOnTheScreen();
  });
});

describe('the Fusion form', () => {
  it('refuses a single sensor', async () => {
    await renderModeSetup('Fusion');

    await toggleCheckbox('Light');

    expect(screen.getByText('Choose at least two sensors')).toBeOnTheScreen();
  });
});
