import { createConfig } from '@/domain/modes/modes';
import { stubPhotoCapture } from '@test/helpers/phoneHarness';
import { advanceTime, launchRunningSession, setInRange } from '@test/helpers/storeHarness';

import { phoneUpdated } from './phoneSlice';
import { requestSelfie, startSelfieRemote } from './selfie';
import { synchronizeDevice } from '../device/synchronizeDevice';

const TIMELAPSE = createConfig('timelapse', { startDelayS: 1, intervalS: 5, shots: 2 });
const AFTER_COUNTDOWN_MS = 3200;

beforeEach(() => jest.useFakeTimers());

async function launchRemote(config = createConfig('pir')) {
  const { app } = await launchRunningSession(config);
  const capturePhoto = stubPhotoCapture(app.services);
  return { ...app, capturePhoto, stopRemote: app.store.dispatch(startSelfieRemote()) };
}

it('saves one photo for a PIR shot, although status repeats the count', async () => {
  const { simulator, store, services } = await launchRemote();

  simulator.triggerSensor();
  await advanceTime(AFTER_COUNTDOWN_MS);
  void store.dispatch(synchronizeDevice());
  await advanceTime(AFTER_COUNTDOWN_MS);

  expect(services.photoLibrary.getSavedPhotos()).toEqual(['file:///photo-1.jpg']);
});

it('takes no photo for a count that a reconnect catches up', async () => {
  const { simulator, store, capturePhoto } = await launchRemote();
  store.dispatch(phoneUpdated({ followsDeviceShots: true }));
  await setInRange(simulator, false);
  simulator.triggerSensor();
  await advanceTime();

  await setInRange(simulator, true);
  await advanceTime(AFTER_COUNTDOWN_MS);

  expect(store.getState().sessions).toMatchObject([{ shotsTaken: 1 }]);
  expect(capturePhoto).not.toHaveBeenCalled();
});

it('takes no photo for a count that status catches up', async () => {
  const { simulator, store, capturePhoto } = await launchRemote();
  simulator.setSilent(true);
  simulator.triggerSensor();
  await advanceTime();
  simulator.setSilent(false);

  void store.dispatch(synchronizeDevice());
  await advanceTime(AFTER_COUNTDOWN_MS);

  expect(store.getState().sessions).toMatchObject([{ shotsTaken: 1 }]);
  expect(capturePhoto).not.toHaveBeenCalled();
});

it.each([
  { followsDeviceShots: null, expectedCount: 0 },
  { followsDeviceShots: true, expectedCount: 2 },
])(
  'takes $expectedCount photos in a timelapse with followsDeviceShots=$followsDeviceShots',
  async ({ followsDeviceShots, expectedCount }) => {
    const { store, capturePhoto } = await launchRemote(TIMELAPSE);
    store.dispatch(phoneUpdated({ followsDeviceShots }));

    await advanceTime(10_000);

    expect(capturePhoto).toHaveBeenCalledTimes(expectedCount);
  },
);

it('does not restart the countdown for a second request', async () => {
  const { store, capturePhoto } = await launchRemote();
  store.dispatch(requestSelfie());
  await advanceTime(2000);

  store.dispatch(requestSelfie());
  await advanceTime(1000);

  expect(capturePhoto).toHaveBeenCalledTimes(1);
});

it('cancels the countdown when it stops', async () => {
  const { store, capturePhoto, stopRemote } = await launchRemote();
  store.dispatch(requestSelfie());

  stopRemote();
  await advanceTime(AFTER_COUNTDOWN_MS);

  expect(capturePhoto).not.toHaveBeenCalled();
});

it('ignores the device once it has stopped', async () => {
  const { simulator, capturePhoto, stopRemote } = await launchRemote();
  stopRemote();

  simulator.triggerSensor();
  await advanceTime(AFTER_COUNTDOWN_MS);

  expect(capturePhoto).not.toHaveBeenCalled();
});
