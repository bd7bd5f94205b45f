import { screen } from '@testing-library/react-native';

import { relaunchApp, renderModeSetup } from '@test/helpers/renderApp';
import {
  changeEnvironment,
  fillFields,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@test/helpers/userActions';

describe('the form of a mode', () => {
  it('keeps the text that it refuses', async () => {
    await renderModeSetup('Timelapse', { Interval: '1:30' });

    expect(screen.getByLabelText('Interval')).toHaveDisplayValue('1:30');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('shows how it read the typed text', async () => {
    await renderModeSetup('Timelapse', { Interval: `2'30"` });

    expect(screen.getByText('= 2 min 30 s')).toBeOnTheScreen();
  });

  it('steps an exposure by a third of a stop', async () => {
    await renderModeSetup('HDR', { 'Center exposure': '1/60' });

    await pressButton('Increase Center exposure');

    expect(screen.getByLabelText('Center exposure')).toHaveDisplayValue('1/50 s');
  });

  it('shows an error that spans fields beside the field that it names', async () => {
    await renderModeSetup('Timelapse', { Interval: '3' });

    await toggleSwitch('Bulb ramp');

    expect(
      screen.getByText('Must be shorter than 2.5 s, the interval less 0.5 s'),
    ).toBeOnTheScreen();
  });

  it('ignores invalid text in a group that is switched off', async () => {
    await renderModeSetup('Timelapse');
    await toggleSwitch('Bulb ramp');
    await fillFields({ 'Last exposure': 'bulb' });

    await toggleSwitch('Bulb ramp');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('keeps the text of a group that is switched off and on', async () => {
    await renderModeSetup('Timelapse');
    await toggleSwitch('Bulb ramp');
    await fillFields({ 'Last exposure': '2' });

    await toggleSwitch('Bulb ramp');
    await toggleSwitch('Bulb ramp');

    expect(screen.getByLabelText('Last exposure')).toHaveDisplayValue('2');
  });

  it('adds the fields of a third drop', async () => {
    await renderModeSetup('Droplet');

    await selectOption('3');

    expect(screen.getByLabelText('Drop 3 valve open')).toHaveDisplayValue('40 ms');
  });

  it('opens with the values last used, after a relaunch too', async () => {
    await relaunchApp(await renderModeSetup('Timelapse', { Interval: '12' }));

    await openTab('Modes');
    await pressButton('Timelapse');

    expect(screen.getByLabelText('Interval')).toHaveDisplayValue('12 s');
  });

  it('warns of a low battery before a long session', async () => {
    const { simulator } = await renderModeSetup('Star trail');

    await changeEnvironment(() => simulator.setBatteryPct(15));

    expect(screen.getByText('Trigger battery is low (15%)')).toBeOnTheScreen();
  });

  it('does not warn of a low battery before a short session', async () => {
    const { simulator } = await renderModeSetup('HDR');

    await changeEnvironment(() => simulator.setBatteryPct(15));

    expect(screen.queryByText(/battery is low/)).not.toBeOnTheScreen();
  });

  it('leads to the Device screen when the device disconnects', async () => {
    const { simulator } = await renderModeSetup('HDR');
    await changeEnvironment(() => simulator.setInRange(false));

    await pressButton('Connect a trigger');

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });
});
