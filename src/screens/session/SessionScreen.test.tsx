import { screen } from '@testing-library/react-native';

import { relaunchApp, renderRunningSession } from '@test/helpers/renderApp';
import { advanceTime, goBack, pressButton, pressStop } from '@test/helpers/userActions';

describe('SessionScreen', () => {
  it('shows the elapsed time, the remaining time and the end time', async () => {
    await renderRunningSession('Timelapse', { Interval: '10', Shots: '61' });

    await advanceTime(20_000);

    expect(screen.getByLabelText('Elapsed: 20 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: 9:40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ends at: 12:10')).toBeOnTheScreen();
  });

  it('counts down to the first shot during a start delay', async () => {
    await renderRunningSession('Timelapse', { 'Start delay': '1 h' });

    await advanceTime(10_000);

    expect(screen.getByLabelText('First shot in: 59:50')).toBeOnTheScreen();
  });

  it('stops a short session at once', async () => {
    await renderRunningSession('HDR');

    await pressStop();

    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap on Start, which lands on Stop', async () => {
    const { simulator } = await renderRunningSession('HDR');

    await pressButton('Stop');

    expect(simulator.getSnapshot().state).toBe('running');
  });

  it('leaves a long session running if the Stop is cancelled', async () => {
    const { simulator } = await renderRunningSession('Star trail');

    await pressStop();
    await pressButton('Cancel');

    expect(simulator.getSnapshot().state).toBe('running');
  });

  it('stops a long session once the Stop is confirmed', async () => {
    await renderRunningSession('Star trail');

    await pressStop();
    await pressButton('Stop session');

    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });

  it('plays haptic feedback on start and stop', async () => {
    const { services } = await renderRunningSession('HDR');

    await pressStop();

    expect(services.haptics.getPlayedFeedback()).toEqual(['start', 'stop']);
  });

  it('reopens the form of a finished session', async () => {
    await renderRunningSession('Timelapse', { Interval: '7', Shots: '1' });

    await pressButton('Edit settings');

    expect(screen.getByLabelText('Interval')).toHaveDisplayValue('7 s');
  });

  it('is reached from the bar above the tabs after a relaunch', async () => {
    await relaunchApp(await renderRunningSession('Timelapse'));
    await advanceTime(5000);

    await pressButton(/^Timelapse in progress/);

    expect(screen.getByLabelText('2 of 300 shots')).toBeOnTheScreen();
  });

  it('keeps another mode from starting', async () => {
    await renderRunningSession('Timelapse');
    await goBack();

    await pressButton('HDR');

    expect(screen.getByText('The trigger is busy')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('switches to the night theme with one tap', async () => {
    await renderRunningSession('Timelapse');

    await pressButton('Turn night theme on');

    expect(screen.getByText('1')).toHaveStyle({ color: '#ff0000' });
  });
});
