import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '@test/helpers/renderApp';
import {
  fillFields,
  goBack,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@test/helpers/userActions';

async function renderWithProfile(editProfile: () => Promise<void>) {
  const app = await renderConnectedApp();
  await openTab('Settings');
  await pressButton(/^Camera profile/);
  await editProfile();
  await goBack();
  await openTab('Modes');
  return app;
}

async function enterShortBracket() {
  await renderConnectedApp();
  await pressButton('HDR');
  await fillFields({ 'EV step': '2', 'Center exposure': '1/60' });
}

it('corrects an HDR bracket below the bulb limit with one tap', async () => {
  await enterShortBracket();

  await pressButton('Set center to 0.8 s');

  expect(screen.getByLabelText('Center exposure')).toHaveDisplayValue('0.8 s');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('leaves Start enabled while a warning shows', async () => {
  await enterShortBracket();

  expect(screen.getByText('1/960 s is too short for Bulb')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('offers the interval that the profile in Settings allows', async () => {
  await renderWithProfile(() => fillFields({ 'Time between shots': '1' }));
  await pressButton('Timelapse');

  await fillFields({ Interval: '0.3' });

  expect(screen.getByRole('button', { name: 'Set interval to 1 s' })).toBeOnTheScreen();
});

it('records in the profile that noise reduction was turned off', async () => {
  const { store } = await renderWithProfile(() => toggleSwitch('Long-exposure noise reduction'));
  await pressButton('Star trail');

  await pressButton('I’ve turned it off');

  expect(store.getState().settings.cameraProfile.hasNoiseReduction).toBe(false);
});

it('corrects infrared to the cable for a high-speed mode', async () => {
  await renderConnectedApp();
  await pressButton('Lightning');
  await selectOption('Infrared');

  await pressButton('Use the cable');

  expect(screen.getByRole('radio', { name: 'Cable' })).toBeChecked();
});

it('warns on the Shutter screen', async () => {
  await renderConnectedApp();
  await pressButton('Shutter');
  await selectOption('Burst');

  await fillFields({ Gap: '100' });

  expect(screen.getByText('Your camera can’t keep up')).toBeOnTheScreen();
});
