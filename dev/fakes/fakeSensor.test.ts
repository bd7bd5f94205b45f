import type { Detector } from '@/domain/detectors/detector';
import { createDistanceDetector } from '@/domain/detectors/distanceDetector';
import { createShakeDetector } from '@/domain/detectors/shakeDetector';
import { createSoundDetector } from '@/domain/detectors/soundDetector';
import type { Sensor } from '@/services/sensor';
import { createMockSensorListener } from '@test/helpers/sensorListener';

import { createFakeAccelerometer } from './fakeAccelerometer';
import { createFakeLocation } from './fakeLocation';
import { createFakeMicrophone } from './fakeMicrophone';
import { createFakeSensor } from './fakeSensor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('createFakeSensor', () => {
  function subscribeToSensor() {
    const sensor = createFakeSensor({ samplePeriodMs: 20, createSample: (timeMs) => timeMs });
    const listener = createMockSensorListener();
    return { sensor, listener, unsubscribe: sensor.subscribe(listener) };
  }

  it('keeps the sample rate across batches', () => {
    const { listener } = subscribeToSensor();

    jest.advanceTimersByTime(100);

    expect(listener.onSample.mock.calls.flat()).toEqual([20, 40, 60, 80, 100]);
  });

  it('clears its timer when the last subscriber leaves', () => {
    subscribeToSensor().unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('drops samples during an interruption', () => {
    const { sensor, listener } = subscribeToSensor();

    sensor.setInterrupted(true);
    jest.advanceTimersByTime(100);

    expect(listener.onInterruptionChange).toHaveBeenCalledWith(true);
    expect(listener.onSample).not.toHaveBeenCalled();
  });

  it('is inactive after an error', () => {
    const { sensor, listener } = subscribeToSensor();

    sensor.emitError();

    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(sensor.isActive()).toBe(false);
  });
});

describe('fake sensors with the real detectors', () => {
  /** Streams for 1 s, calls `playEvent`, and streams for another 20 s. */
  function countDetections<Sample>(
    sensor: Sensor<Sample>,
    detector: Detector<Sample>,
    playEvent: () => void,
  ) {
    let detectionCount = 0;
    sensor.subscribe({
      ...createMockSensorListener(),
      onSample(sample) {
        if (detector.processSample(sample)) detectionCount += 1;
      },
    });
    jest.advanceTimersByTime(1000);
    playEvent();
    jest.advanceTimersByTime(20_000);
    return detectionCount;
  }

  it.each([1, 10])('plays a clap that is one detection at sensitivity %i', (sensitivity) => {
    const microphone = createFakeMicrophone();

    expect(countDetections(microphone, createSoundDetector(sensitivity), microphone.playClap)).toBe(
      1,
    );
  });

  it('plays a knock that sensitivity 10 detects', () => {
    const sensor = createFakeAccelerometer();

    expect(countDetections(sensor, createShakeDetector(10), sensor.playKnock)).toBeGreaterThan(0);
  });

  it('plays a shake that sensitivity 1 detects', () => {
    const sensor = createFakeAccelerometer();

    expect(countDetections(sensor, createShakeDetector(1), sensor.playShake)).toBeGreaterThan(0);
  });

  it('travels at the set speed', () => {
    const location = createFakeLocation();

    expect(
      countDetections(location, createDistanceDetector(25), () => location.setSpeedMps(6)),
    ).toBe(4);
  });
});
