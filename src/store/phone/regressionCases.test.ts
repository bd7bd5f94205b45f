import { offsetCoordinates } from '@dev/fakes/fakeLocation';
import { createGaussianNoise } from '@dev/fakes/gaussianNoise';
import { addNoise, createSilence, splitIntoBuffers } from '@test/helpers/audioSignals';
import { ARMING_MS, launchPhoneMode, startPhoneMode, stubSensor } from '@test/helpers/phoneHarness';
import { advanceTime, getSession, launchConnectedStore } from '@test/helpers/storeHarness';

beforeEach(() => jest.useFakeTimers());

it('fires once, from the buffer with the onset, for a 2 ms impulse at every offset', async () => {
  const app = await launchConnectedStore();
  const emitBuffer = stubSensor(app.services.microphone);
  const noise = addNoise(createSilence(0.8), -50);
  await startPhoneMode(app, 'phoneSound', { rearmS: 0.2 });
  splitIntoBuffers(noise).forEach(emitBuffer);
  await advanceTime(ARMING_MS);
  const onWrite = jest.fn();
  app.services.transport.onWrite(onWrite);

  const firingIndices: number[] = [];
  for (let offset = 0; offset < 256; offset++) {
    const onsetIndex = 100 * 256 + offset;
    splitIntoBuffers(noise.slice().fill(0.5, onsetIndex, onsetIndex + 96)).forEach(
      (buffer, index) => {
        onWrite.mockClear();
        emitBuffer(buffer);
        if (onWrite.mock.calls.length > 0) firingIndices.push(index);
      },
    );
    await advanceTime(200);
  }

  expect(firingIndices).toEqual(Array(256).fill(100));
  expect(app.simulator.getFireCount()).toBe(256);
});

it.each([1.3, 0.7])(
  'takes no shot when the brightness of the image changes by a factor of %d',
  async (factor) => {
    const { app, sessionId } = await launchPhoneMode('phoneMotion');

    app.services.phoneCamera.setBrightness(factor);
    await advanceTime(2000);

    expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 0 });
  },
);

it('takes no shot in 10 min of 5 m drift with a step of 25 m', async () => {
  const app = await launchConnectedStore();
  const emitFix = stubSensor(app.services.location);
  const generateDriftM = createGaussianNoise(5);
  const sessionId = await startPhoneMode(app, 'phoneDistance', { distanceM: 25 });

  for (let timeMs = 0; timeMs < 600_000; timeMs += 1000) {
    const position = offsetCoordinates({ lat: 51, lon: 0 }, generateDriftM(), generateDriftM());
    emitFix({ ...position, accuracyM: 5, speedMps: null, timeMs });
    await advanceTime(1000);
  }

  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 0 });
});

it.each([5, 25])(
  'fires 40 ± 1 times in 1,000 m with a step of 25 m at %d m/s',
  async (speedMps) => {
    const { app } = await launchPhoneMode('phoneDistance', { distanceM: 25 });

    app.services.location.setSpeedMps(speedMps);
    await advanceTime((1000 / speedMps) * 1000);

    expect([39, 40, 41]).toContain(app.simulator.getFireCount());
  },
);
