import type { PhoneMode } from '@/domain/modes/modes';
import type { FakeServices } from '@dev/createFakeServices';
import { enrollSyntheticPhrase } from '@dev/signals/syntheticEnrollment';
import { synthesizePhrase } from '@dev/signals/syntheticPhrase';
import { ARMING_MS, startPhoneMode, stubPhotoCapture } from '@test/helpers/phoneHarness';
import {
  advanceTime,
  getSession,
  launchConnectedStore,
  launchStore,
  type StoreHarness,
} from '@test/helpers/storeHarness';

import { stopSession } from '../sessions/stopSession';
import { settingsChanged } from '../settingsSlice';

/** Long enough for the phrase and for 100 m of travel, but shorter than Smile's re-arm time. */
const STIMULUS_MS = 2900;

const STIMULI: [PhoneMode, (services: FakeServices) => void][] = [
  ['phoneSound', ({ microphone }) => microphone.playClap()],
  ['phoneShake', ({ accelerometer }) => accelerometer.playShake()],
  ['phoneMotion', ({ phoneCamera }) => phoneCamera.moveSubject()],
  ['phoneDistance', ({ location }) => location.setSpeedMps(40)],
  ['phoneWakeWord', ({ microphone }) => microphone.playSamples(synthesizePhrase(0, 3))],
  ['phoneSmile', ({ phoneCamera }) => phoneCamera.setFaces(1, 1)],
];

const phraseTemplates = enrollSyntheticPhrase(0);

beforeEach(() => jest.useFakeTimers());

async function armMode(app: StoreHarness, mode: PhoneMode, output = 'trigger') {
  app.store.dispatch(settingsChanged({ phraseTemplates }));
  const sessionId = await startPhoneMode(app, mode, { output, countdownS: 0 });
  await advanceTime(ARMING_MS);
  return sessionId;
}

function countActiveSensors({ microphone, accelerometer, location, phoneCamera }: FakeServices) {
  return [microphone, accelerometer, location, phoneCamera].filter((sensor) => sensor.isActive())
    .length;
}

describe.each(STIMULI)('%s', (mode, playStimulus) => {
  it('sends one fire for one stimulus, and counts it', async () => {
    const app = await launchConnectedStore();
    const sessionId = await armMode(app, mode);

    playStimulus(app.services);
    await advanceTime(STIMULUS_MS);

    expect(app.simulator.getReceivedLines().filter((line) => line.includes('fire'))).toEqual([
      '{"op":"fire"}',
    ]);
    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 1 });
  });

  it('saves a photo with no device connected', async () => {
    const app = await launchStore();
    stubPhotoCapture(app.services);
    const sessionId = await armMode(app, mode, 'phoneCamera');

    playStimulus(app.services);
    await advanceTime(STIMULUS_MS);

    expect(app.services.photoLibrary.getSavedPhotos()).toEqual(['file:///photo-1.jpg']);
    expect(getSession(app, sessionId)?.shotsTaken).toBe(1);
  });

  it('sends no fire without a stimulus', async () => {
    const app = await launchConnectedStore();
    await armMode(app, mode);

    await advanceTime(STIMULUS_MS);

    expect(app.simulator.getFireCount()).toBe(0);
  });

  it('runs one sensor, and releases it on Stop', async () => {
    const app = await launchConnectedStore();
    const sessionId = await armMode(app, mode);
    const runningCount = countActiveSensors(app.services);

    app.store.dispatch(stopSession(sessionId));

    expect([runningCount, countActiveSensors(app.services)]).toEqual([1, 0]);
  });
});
