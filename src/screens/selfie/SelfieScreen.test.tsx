import { screen } from '@testing-library/react-native';

import { FAKE_PHOTO_URI } from '@dev/fakes/fakePhotoUri';
import { renderApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';
import {
  advanceTime,
  changeEnvironment,
  goBack,
  openTab,
  pressButton,
  selectOption,
} from '@test/helpers/userActions';

async function renderSelfieRemote(environment = createTestEnvironment()) {
  const { services } = await renderApp(environment);
  await openTab('Modes');
  await pressButton(/^Selfie remote/);
  return services;
}

async function renderUnsavedPhoto() {
  const { photoLibrary } = await renderSelfieRemote();
  photoLibrary.setSaveFailing(true);
  await selectOption('Off');
  await pressButton('Shoot');
  return photoLibrary;
}

it('saves a photo after the countdown', async () => {
  const { photoLibrary } = await renderSelfieRemote();

  await pressButton('Shoot');
  await advanceTime(3000);

  expect(photoLibrary.getSavedPhotos()).toEqual([FAKE_PHOTO_URI]);
  expect(screen.getByLabelText('Last photo')).toBeOnTheScreen();
});

it('takes no photo after Cancel', async () => {
  const { photoLibrary } = await renderSelfieRemote();
  await pressButton('Shoot');

  await pressButton('Cancel');
  await advanceTime(3000);

  expect(photoLibrary.getSavedPhotos()).toEqual([]);
});

it('saves a photo again after a failed save', async () => {
  const photoLibrary = await renderUnsavedPhoto();
  photoLibrary.setSaveFailing(false);

  await pressButton('Save again');

  expect(photoLibrary.getSavedPhotos()).toEqual([FAKE_PHOTO_URI]);
  expect(screen.queryByText(/not saved/)).not.toBeOnTheScreen();
});

it('can discard a photo whose retry has failed', async () => {
  await renderUnsavedPhoto();
  await pressButton('Save again');

  await pressButton('Discard unsaved photos');
  await pressButton('Discard');

  expect(screen.queryByText(/not saved/)).not.toBeOnTheScreen();
});

it('explains a denied permission and leaves the camera off', async () => {
  const environment = createTestEnvironment();
  environment.services.permissions.setGranted('photoLibrary', false);

  const { phoneCamera } = await renderSelfieRemote(environment);

  expect(screen.getByText('Saving photos is off')).toBeOnTheScreen();
  expect(phoneCamera.isActive()).toBe(false);
});

it('releases the camera in the background', async () => {
  const { phoneCamera, appLifecycle } = await renderSelfieRemote();

  await changeEnvironment(() => appLifecycle.setForeground(false));

  expect(phoneCamera.isActive()).toBe(false);
});

it('keeps the screen on only while it is open', async () => {
  const { keepAwake } = await renderSelfieRemote();
  const wasLocked = keepAwake.isLocked();

  await goBack();

  expect([wasLocked, keepAwake.isLocked()]).toEqual([true, false]);
});
