import { act, render } from '@testing-library/react-native';

import type { Sensor } from '@/services/sensor';
import { createMockFrame } from '@test/helpers/cameraFrame';
import { controller, fastTflite, photoOutput, visionCamera } from '@test/helpers/cameraLibraries';
import { createMockSensorListener } from '@test/helpers/sensorListener';
import { copyToWorkletRuntime } from '@test/helpers/workletRuntime';

import { createPhoneCamera } from './phoneCamera';

function mockLibraries() {
  return jest.requireActual('@test/helpers/cameraLibraries');
}

jest.mock('expo-asset', () => mockLibraries().expoAsset);
jest.mock('react-native-fast-tflite', () => mockLibraries().fastTflite);
jest.mock('react-native-vision-camera', () => mockLibraries().visionCamera);
jest.mock('react-native-worklets', () => mockLibraries().worklets);
jest.mock(
  '../../../assets/models/face_detection.tflite',
  () => mockLibraries().ASSET_IDS.detection,
);
jest.mock(
  '../../../assets/models/face_landmarks.tflite',
  () => mockLibraries().ASSET_IDS.landmarks,
);

const GRAY_ROWS = Array.from({ length: 90 }, () => Array.from({ length: 120 }, () => 100));

const getSessionOptions = () => visionCamera.useCamera.mock.lastCall?.[0];
const getFrameWorklet = () => visionCamera.useFrameOutput.mock.lastCall?.[0].onFrame;

async function renderCamera({ zoom = 1, isActive = true } = {}) {
  const camera = createPhoneCamera();
  const onError = jest.fn();
  const view = await render(
    <camera.Preview facing="front" zoom={zoom} isActive={isActive} onError={onError} />,
  );
  return { camera, onError, view };
}

async function subscribeTo<Sample>(sensor: Sensor<Sample>) {
  const listener = createMockSensorListener();
  const unsubscribe = await act(async () => sensor.subscribe(listener));
  return { ...listener, unsubscribe };
}

async function deliverFrame(frame = createMockFrame(GRAY_ROWS)) {
  const worklet = getFrameWorklet();
  if (!worklet) throw new Error('the frame output has no onFrame worklet');
  await act(() => copyToWorkletRuntime(worklet)(frame));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('sensors', () => {
  it('loads no model and analyses no frame without a subscriber', async () => {
    await renderCamera();

    expect(fastTflite.loadTensorflowModel).not.toHaveBeenCalled();
    expect(getFrameWorklet()).toBeUndefined();
  });

  it('loads no model without a Preview', async () => {
    await subscribeTo(createPhoneCamera().faces);

    expect(fastTflite.loadTensorflowModel).not.toHaveBeenCalled();
  });

  it('emits a luma grid without row padding', async () => {
    const { camera } = await renderCamera();
    const { onSample } = await subscribeTo(camera.lumaGrids);

    await deliverFrame();

    expect(new Set(onSample.mock.lastCall[0].cells)).toEqual(new Set([100]));
  });

  it('emits face measurements', async () => {
    const { camera } = await renderCamera();
    const { onSample } = await subscribeTo(camera.faces);

    await deliverFrame();

    expect(onSample.mock.lastCall[0].faces).toMatchObject([{ mouthWidth: 0.6, cornerLift: 0.05 }]);
  });

  it('analyses faces in every fourth frame at 30 frames a second', async () => {
    const { camera } = await renderCamera();
    const { onSample } = await subscribeTo(camera.faces);

    for (let frameIndex = 0; frameIndex < 12; frameIndex++) {
      await deliverFrame();
      jest.advanceTimersByTime(33);
    }

    expect(onSample).toHaveBeenCalledTimes(3);
  });

  it('stops the analysis when the subscriber leaves', async () => {
    const { camera } = await renderCamera();
    const { unsubscribe } = await subscribeTo(camera.faces);

    await act(unsubscribe);

    expect(getFrameWorklet()).toBeUndefined();
  });

  it('reports a model that fails to load', async () => {
    const { camera } = await renderCamera();
    fastTflite.loadTensorflowModel.mockRejectedValueOnce(new Error('out of memory'));

    const { onError } = await subscribeTo(camera.faces);

    expect(onError.mock.lastCall[0].message).toBe('face models failed to load');
  });

  it('reports and disposes an unreadable frame', async () => {
    const { camera } = await renderCamera();
    const { onError } = await subscribeTo(camera.lumaGrids);
    const frame = { ...createMockFrame(GRAY_ROWS), getPlanes: () => [] };

    await deliverFrame(frame);

    expect(onError.mock.lastCall[0].message).toContain('frame has no planes');
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  it('reports a camera failure to the Preview and to a later subscriber', async () => {
    const { camera, onError } = await renderCamera();
    const error = new Error('camera is disabled');
    await act(() => getSessionOptions()?.onError?.(error));

    const listener = await subscribeTo(camera.lumaGrids);

    expect(onError).toHaveBeenCalledWith(error);
    expect(listener.onError).toHaveBeenCalledWith(error);
  });

  it('reports the start and the end of an interruption', async () => {
    const { camera } = await renderCamera();
    const { onInterruptionChange } = await subscribeTo(camera.faces);

    await act(() => getSessionOptions()?.onInterruptionStarted?.('unknown'));
    await act(() => getSessionOptions()?.onInterruptionEnded?.());

    expect(onInterruptionChange.mock.calls).toEqual([[true], [false]]);
  });
});

describe('Preview', () => {
  it('mirrors the front camera explicitly', async () => {
    await renderCamera();

    expect(getSessionOptions()?.mirrorMode).toBe('on');
  });

  it.each([
    [0.5, 1],
    [2, 2],
    [10, 4],
  ])('applies zoom %f as %f, and only after the start', async (zoom, expectedZoom) => {
    await renderCamera({ zoom });

    await act(() => getSessionOptions()?.onStarted?.());

    expect(controller.setZoom.mock.calls).toEqual([[expectedZoom]]);
  });

  it('does not report a cancelled zoom request as a camera failure', async () => {
    const { onError } = await renderCamera();
    controller.setZoom.mockRejectedValueOnce(new Error('Camera is not active.'));

    await act(() => getSessionOptions()?.onStarted?.());

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('capturePhoto', () => {
  it('returns a file URI', async () => {
    const { camera } = await renderCamera();

    await expect(camera.capturePhoto()).resolves.toBe('file:///cache/photo.jpg');
  });

  it('disables the shutter sound', async () => {
    const { camera } = await renderCamera();

    await camera.capturePhoto();

    const expectedSettings = { flashMode: 'off', enableShutterSound: false };
    expect(photoOutput.capturePhotoToFile).toHaveBeenLastCalledWith(expectedSettings, {});
  });

  it('rejects while the Preview is inactive', async () => {
    const { camera } = await renderCamera({ isActive: false });

    await expect(camera.capturePhoto()).rejects.toThrow('requires an active Preview');
  });

  it('rejects after the Preview has unmounted', async () => {
    const { camera, view } = await renderCamera();

    await view.unmount();

    await expect(camera.capturePhoto()).rejects.toThrow('requires an active Preview');
  });
});
