import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '@test/helpers/renderApp';
import { fillFields, pressButton, selectOption, toggleSwitch } from '@test/helpers/userActions';

async function openSetup(title: string) {
  await renderConnectedApp();
  await pressButton(title);
}

it('shows the clip length at the chosen frame rate', async () => {
  await openSetup('Timelapse');

  await selectOption('30 fps');

  expect(screen.getByLabelText('Clip at 30 fps: 10 s')).toBeOnTheScreen();
});

it('shows the curve of a ramp with its EV step', async () => {
  await openSetup('Timelapse');
  await toggleSwitch('Bulb ramp');

  await fillFields({
    Interval: '35',
    Shots: '360',
    'First exposure': '1/15',
    'Last exposure': '30',
  });

  expect(screen.getByLabelText('Exposure ramp from 1/15 s to 30 s')).toBeOnTheScreen();
  expect(screen.getByText('+0.0246 EV a shot')).toBeOnTheScreen();
});

it('lists the HDR exposures', async () => {
  await openSetup('HDR');

  await fillFields({ Frames: '3', 'EV step': '2' });

  expect(screen.getByLabelText('Frame 1: 1/4 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Frame 2: 1 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Frame 3: 4 s')).toBeOnTheScreen();
});

it('shows the arc of a star trail with a picture', async () => {
  await openSetup('Star trail');

  expect(screen.getByLabelText('Trail arc: 15.5°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Star trails around the pole')).toBeOnTheScreen();
});

it.each([
  ['60', '2 × 29 min + 2 min'],
  ['58', '2 × 29 min'],
  ['10', '1 × 10 min'],
])('divides a video of %s min into %s', async (totalLength, expectedText) => {
  await openSetup('Video');

  await fillFields({ 'Total length': totalLength });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('times the drops and the shot from the first valve opening', async () => {
  await openSetup('Droplet');

  expect(screen.getByLabelText('Drop 1: 0–40 ms')).toBeOnTheScreen();
  expect(screen.getByLabelText('Drop 2: 120–160 ms')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shot: 300 ms')).toBeOnTheScreen();
});
