import { screen } from '@testing-library/react-native';

import { relaunchApp, renderModeSetup, renderRunningSession } from '@test/helpers/renderApp';
import {
  advanceTime,
  goBack,
  openTab,
  pressButton,
  pressStop,
  selectOption,
} from '@test/helpers/userActions';

async function renderHistoryWithOneEntry() {
  const app = await renderRunningSession('Timelapse', { Interval: '2', Shots: '3' });
  await advanceTime(4000);
  await goBack();
  await openTab('History');
  return app;
}

describe('HistoryScreen', () => {
  it('shows the mode, shot count, start, duration and end reason after a relaunch', async () => {
    await relaunchApp(await renderHistoryWithOneEntry());

    await openTab('History');

    expect(screen.getByText('Timelapse · 3 shots')).toBeOnTheScreen();
    expect(screen.getByText('8 Jan 2027 12:00 · 4 s Completed')).toBeOnTheScreen();
  });

  it('shows the settings of an entry', async () => {
    await renderHistoryWithOneEntry();

    await pressButton(/^Timelapse/);

    expect(screen.getByLabelText('Interval: 2 s')).toBeOnTheScreen();
  });

  it('runs an entry again', async () => {
    await renderHistoryWithOneEntry();
    await pressButton(/^Timelapse/);

    await pressButton('Run again');

    expect(screen.getByLabelText('1 of 3 shots')).toBeOnTheScreen();
  });

  it('deletes one entry', async () => {
    await renderHistoryWithOneEntry();
    await pressButton(/^Timelapse/);

    await pressButton('Delete from History');
    await pressButton('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('deletes all entries', async () => {
    await renderHistoryWithOneEntry();

    await pressButton('Delete all');
    await pressButton('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('keeps an entry whose preset is deleted', async () => {
    await renderModeSetup('Timelapse');
    await selectOption('Clouds');
    await pressButton('Start');
    await pressStop();
    await pressButton('Stop session');
    await goBack();

    await pressButton('Presets');
    await pressButton('Edit Clouds');
    await pressButton('Delete');
    await pressButton('Delete preset');
    await goBack();
    await openTab('History');

    expect(screen.getByText('Timelapse · 1 shot')).toBeOnTheScreen();
  });
});
