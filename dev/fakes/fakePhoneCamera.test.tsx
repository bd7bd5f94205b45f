import { render } from '@testing-library/react-native';

import type { Detector } from '@/domain/detectors/detector';
import { createMotionDetector } from '@/domain/detectors/motion/motionDetector';
import { createSmileDetector } from '@/domain/detectors/smile/smileDetector';
import type { Sensor } from '@/services/sensor';
import { createMockSensorListener } from '@test/helpers/sensorListener';

import { createFakePhoneCamera } from './fakePhoneCamera';

/** Streams `sensor` for one second before and one second after `action`. */
function isDetected<Sample>(
  sensor: Sensor<Sample>,
  detector: Detector<Sample>,
  action: () => void,
) {
  const listener = createMockSensorListener();
  const unsubscribe = sensor.subscribe(listener);
  jest.advanceTimersByTime(1000);
  action();
  jest.advanceTimersByTime(1000);
  unsubscribe();
  return listener.onSample.mock.calls.some(([sample]) => detector.processSample(sample));
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each([1, 10])('at sensitivity %i', (sensitivity) => {
  it('makes a moved subject a motion detection', () => {
    const camera = createFakePhoneCamera();
    const detector = createMotionDetector(sensitivity);

    expect(isDetected(camera.lumaGrids, detector, () => camera.moveSubject())).toBe(true);
  });

  it.each([0.7, 1.3])('makes brightness %f no motion detection', (factor) => {
    const camera = createFakePhoneCamera();
    const detector = createMotionDetector(sensitivity);

    expect(isDetected(camera.lumaGrids, detector, () => camera.setBrightness(factor))).toBe(false);
  });

  it.each([
    [2, false],
    [3, true],
  ])('makes %i smiles in a group of three a detection: %s', (smilingCount, expected) => {
    const camera = createFakePhoneCamera();
    const detector = createSmileDetector({ sensitivity, faceCount: 3 });

    expect(isDetected(camera.faces, detector, () => camera.setFaces(3, smilingCount))).toBe(
      expected,
    );
  });
});

it('captures a PNG while a Preview is active', async () => {
  const camera = createFakePhoneCamera();
  await render(<camera.Preview facing="front" zoom={1} isActive onError={jest.fn()} />);

  await expect(camera.capturePhoto()).resolves.toMatch(/^data:image\/png;base64,/);
});

it('rejects a capture while the Preview is inactive', async () => {
  const camera = createFakePhoneCamera();
  await render(<camera.Preview facing="front" zoom={1} isActive={false} onError={jest.fn()} />);

  await expect(camera.capturePhoto()).rejects.toThrow('requires an active Preview');
});
