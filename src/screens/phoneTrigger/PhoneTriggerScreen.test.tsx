import { screen } from '@testing-library/react-native';

import { settingsChanged } from '@/store/settingsSlice';
import { FAKE_PHOTO_URI } from '@dev/fakes/fakePhotoUri';
import { ARMING_MS } from '@test/helpers/phoneHarness';
import { renderApp, renderConnectedApp, renderRunningSession } from '@test/helpers/renderApp';
import {
  advanceTime,
  changeEnvironment,
  goBack,
  openTab,
  pressButton,
  pressStop,
} from '@test/helpers/userActions';

async function renderRunningMode(title: string) {
  const app = await renderRunningSession(title);
  await advanceTime(ARMING_MS);
  return app;
}

it('saves a photo and shows its thumbnail with no trigger connected', async () => {
  const { services } = await renderApp();
  await openTab('Modes');
  await pressButton('Phone sound');
  await pressButton('Start on phone camera');
  await advanceTime(ARMING_MS);

  await changeEnvironment(() => services.microphone.playClap());

  expect(services.photoLibrary.getSavedPhotos()).toEqual([FAKE_PHOTO_URI]);
  expect(screen.getByLabelText('Last photo')).toBeOnTheScreen();
});

it('says that the trigger has dropped out', async () => {
  const { simulator } = await renderRunningMode('Shake');

  await changeEnvironment(() => simulator.setInRange(false));

  expect(screen.getByText('The trigger is disconnected')).toBeOnTheScreen();
});

it('offers Resume during an interruption', async () => {
  const { services } = await renderRunningMode('Phone sound');

  await changeEnvironment(() => services.microphone.setInterrupted(true));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('re-arms after a change of zoom', async () => {
  await renderRunningMode('Motion');

  await pressButton('Zoom in');

  expect(screen.getByText('2×')).toBeOnTheScreen();
  expect(screen.getByText('Arming in 3 s')).toBeOnTheScreen();
});

it('gives a hint to someone who smiles from the start', async () => {
  const { services } = await renderConnectedApp();
  services.phoneCamera.setFaces(1, 1);
  await pressButton('Smile');

  await pressButton('Start');
  await advanceTime(ARMING_MS);

  expect(screen.getByText('Relax your face, then smile')).toBeOnTheScreen();
});

it("counts the distance in the user's units", async () => {
  const { store } = await renderRunningMode('Distance');

  await changeEnvironment(() => store.dispatch(settingsChanged({ units: 'imperial' })));

  expect(screen.getByLabelText('Next shot in: 328 ft')).toBeOnTheScreen();
});

it('says that fixes are too inaccurate to count', async () => {
  const { services } = await renderRunningMode('Distance');

  services.location.setAccuracyM(80);
  await advanceTime(1100);

  expect(screen.getByText(/The GPS signal is too weak/)).toBeOnTheScreen();
});

it('links to location services when the location fails', async () => {
  const { services } = await renderRunningMode('Distance');
  await changeEnvironment(() => services.location.emitError());

  await pressButton('Open settings');

  expect(services.permissions.getOpenedPages()).toEqual(['locationServices']);
});

it('fires in a session that Run again starts', async () => {
  const { services } = await renderRunningMode('Shake');
  await pressStop();
  await pressButton('Run again');
  await advanceTime(ARMING_MS);

  await changeEnvironment(() => services.accelerometer.playShake());

  expect(screen.getByLabelText('1 shot')).toBeOnTheScreen();
});

it.each([
  ['Stop', () => pressStop()],
  ['leaving the screen', goBack],
])('releases the camera and the keep-awake lock on %s', async (_, endSession) => {
  const { services, store } = await renderRunningMode('Motion');

  await endSession();

  expect(services.phoneCamera.isActive()).toBe(false);
  expect(services.keepAwake.isLocked()).toBe(false);
  expect(store.getState().history.sessions).toMatchObject([{ endReason: 'stopped' }]);
});
