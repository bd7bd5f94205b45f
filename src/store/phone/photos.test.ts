import { launchPhoneMode, playClap, stubPhotoCapture } from '@test/helpers/phoneHarness';
import { advanceTime, getSession, launchStore, relaunchStore } from '@test/helpers/storeHarness';

import { retryPhotoSaves, takePhoto } from './photos';

const PHOTO_URIS = ['file:///photo-1.jpg', 'file:///photo-2.jpg'];

beforeEach(() => jest.useFakeTimers());

async function launchWithUnsavedPhotos() {
  const app = await launchStore();
  stubPhotoCapture(app.services);
  app.services.photoLibrary.setSaveFailing(true);
  await Promise.all([app.store.dispatch(takePhoto()), app.store.dispatch(takePhoto())]);
  await advanceTime();
  return app;
}

it('keeps every photo whose retry fails too', async () => {
  const { store } = await launchWithUnsavedPhotos();

  await store.dispatch(retryPhotoSaves());

  expect(store.getState().settings.unsavedPhotoUris).toEqual(PHOTO_URIS);
});

it('saves each photo once on concurrent retries', async () => {
  const { store, services } = await launchWithUnsavedPhotos();
  services.photoLibrary.setSaveFailing(false);

  await Promise.all([store.dispatch(retryPhotoSaves()), store.dispatch(retryPhotoSaves())]);

  expect(services.photoLibrary.getSavedPhotos()).toEqual(PHOTO_URIS);
  expect(store.getState().settings.unsavedPhotoUris).toEqual([]);
});

it('can save the photos after a relaunch', async () => {
  const { store, services } = await relaunchStore(await launchWithUnsavedPhotos());

  await store.dispatch(retryPhotoSaves());

  expect(services.photoLibrary.getSavedPhotos()).toEqual(PHOTO_URIS);
});

it('reports a failed capture instead of counting it', async () => {
  const { app, sessionId } = await launchPhoneMode('phoneSound', { output: 'phoneCamera' });
  stubPhotoCapture(app.services).mockRejectedValue(new Error('capture failed'));

  await playClap(app);

  expect(app.store.getState().phone.shotProblem).toBe('captureFailed');
  expect(getSession(app, sessionId)?.shotsTaken).toBe(0);
});
