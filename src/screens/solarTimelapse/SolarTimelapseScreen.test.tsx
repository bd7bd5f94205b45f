import { screen } from '@testing-library/react-native';

import { selectLastConfig } from '@/store/presetSelectors';
import { openCalculator } from '@test/helpers/openCalculator';
import { renderConnectedApp, type TestApp } from '@test/helpers/renderApp';
import { advanceTime, fillFields, pressButton } from '@test/helpers/userActions';

/** Sets the clock without running any timer. On this date the sun sets in Tokyo at 16:45. */
function setTokyoTime(time: string): void {
  jest.setSystemTime(Date.parse(`2025-01-09T${time}+09:00`));
}

async function openEventList(time: string, textByLabel: Record<string, string> = {}) {
  setTokyoTime(time);
  const app = await renderConnectedApp();
  await openCalculator('Solar', { 'Latitude, longitude': '35.68, 139.69', ...textByLabel });
  await pressButton('Use in Timelapse');
  return app;
}

async function openSunsetTimelapse(time: string, textByLabel?: Record<string, string>) {
  const app = await openEventList(time, textByLabel);
  await pressButton(/^Sunset/);
  return app;
}

/** Rounded to the minute, like the almanac time of the sunset. */
function listSentDelaysMin({ simulator }: TestApp): number[] {
  return simulator
    .getReceivedLines()
    .map((line) => JSON.parse(line))
    .filter(({ op, mode }) => op === 'start' && mode === 'timelapse')
    .map(({ params }) => Math.round(params.startDelayS / 60));
}

it('shows the event in place of the start delay', async () => {
  await openSunsetTimelapse('12:00');

  expect(screen.getByLabelText('Sunset: 9 Jan 2025, 16:45')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start delay')).not.toBeOnTheScreen();
});

it('sends the time to the event, less the lead time', async () => {
  const app = await openSunsetTimelapse('12:00');
  await fillFields({ 'Start early by': '45' });

  await pressButton('Start');

  expect(listSentDelaysMin(app)).toEqual([240]);
});

it('counts the delay from the press, not from the last tick', async () => {
  const app = await openSunsetTimelapse('12:00');
  await fillFields({ 'Start early by': '0' });

  setTokyoTime('16:00');
  await pressButton('Start');

  expect(listSentDelaysMin(app)).toEqual([45]);
});

it('remembers the other fields, but not the delay', async () => {
  const { store } = await openSunsetTimelapse('12:00');
  await fillFields({ Interval: '8' });

  await pressButton('Start');

  expect(selectLastConfig(store.getState(), 'timelapse').params).toMatchObject({
    startDelayS: 0,
    intervalS: 8,
  });
});

it('says that it begins at once within the lead time', async () => {
  await openSunsetTimelapse('16:40');

  expect(screen.getByText('Sunset is less than 10 min away')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it.each([
  ['2025-01-10', 'Sunset is more than 24 hours away'],
  ['2025-01-08', 'Sunset has passed'],
])('disables Start for the sunset of %s', async (date, expectedText) => {
  await openSunsetTimelapse('12:00', { Date: date });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('sends nothing if the event has passed since the last tick', async () => {
  const app = await openSunsetTimelapse('12:00');

  setTokyoTime('17:00');
  await pressButton('Start');
  await advanceTime(1000);

  expect(listSentDelaysMin(app)).toEqual([]);
  expect(screen.getByText('Sunset has passed')).toBeOnTheScreen();
});

it('says so when the date has no event', async () => {
  await openEventList('12:00', { 'Latitude, longitude': '78.2, 15.6', Date: '2025-06-21' });

  expect(screen.getByText('No event on this date')).toBeOnTheScreen();
});

it('reaches the event with the default settings', async () => {
  await openSunsetTimelapse('12:00');

  expect(screen.queryByText('Sunset comes after the last shot')).not.toBeOnTheScreen();
});

it('offers enough shots when the timelapse would end before the event', async () => {
  await openSunsetTimelapse('12:00');
  await fillFields({ 'Start early by': '30' });

  await pressButton('Take 720 shots');

  expect(screen.getByLabelText('Shots')).toHaveDisplayValue('720');
});
