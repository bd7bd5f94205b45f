import { screen } from '@testing-library/react-native';

import { renderRunningSession } from '@test/helpers/renderApp';
import { advanceTime } from '@test/helpers/userActions';

function startTimelapse() {
  return renderRunningSession('Timelapse', { 'Start delay': '2', Interval: '5', Shots: '10' });
}

describe('acceptance check 3: a timelapse of 2 s delay, 5 s interval and 10 shots', () => {
  it('shows a planned total of 47 s', async () => {
    await startTimelapse();

    expect(screen.getByLabelText('Total: 47 s')).toBeOnTheScreen();
  });

  it('counts each shot', async () => {
    await startTimelapse();

    await advanceTime(13_000);

    expect(screen.getByLabelText('3 of 10 shots')).toBeOnTheScreen();
  });

  it('is done after 10 shots', async () => {
    await startTimelapse();

    await advanceTime(47_000);

    expect(screen.getByLabelText('10 of 10 shots')).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  it('delivers one notification', async () => {
    const { services } = await startTimelapse();

    await advanceTime(60_000);

    expect(services.notifications.getDelivered()).toMatchObject([
      { title: 'Timelapse finished', body: '10 shots taken.' },
    ]);
  });
});
