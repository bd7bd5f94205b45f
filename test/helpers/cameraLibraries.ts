// Doubles for the native libraries behind the phone camera adapter.
import type { CameraProps, UseFrameOutputProps } from 'react-native-vision-camera';

import { createDetectionOutputs, createLandmarkOutputs } from './faceModelOutputs';

export const controller = { minZoom: 1, maxZoom: 4, setZoom: jest.fn(async () => {}) };

export const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/photo.jpg' })),
};

export const visionCamera = {
  CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
  NativePreviewView: () => null,
  useCamera: jest.fn((_options: CameraProps) => controller),
  useFrameOutput: jest.fn((_options: UseFrameOutputProps) => ({})),
  usePhotoOutput: () => photoOutput,
  usePreviewOutput: () => ({}),
};

export const worklets = {
  scheduleOnRN: jest.fn((callback, value) => callback.remoteFunction(value)),
  createSynchronizable(initialValue: number) {
    const getBlocking = jest.fn(() => initialValue);
    return { getBlocking, setBlocking: jest.fn((value) => getBlocking.mockReturnValue(value)) };
  },
};

export const ASSET_IDS = { detection: 1, landmarks: 2 };

export const expoAsset = {
  Asset: {
    fromModule: (assetId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${assetId}.tflite` }),
    }),
  },
};

/** Its models find one face in any image. */
export const fastTflite = {
  loadTensorflowModel: jest.fn(async ({ url }: { url: string }) => {
    const outputs =
      url === `file:///cache/${ASSET_IDS.detection}.tflite`
        ? createDetectionOutputs([{ column: 24, row: 24, size: 60 }])
        : createLandmarkOutputs();
    const runSync = jest.fn(([input]: ArrayBuffer[]) => {
      // The real library silently ignores an input of the wrong size.
      if (input?.byteLength !== 192 * 192 * 3 * 4) throw new Error('wrong input byteLength');
      return outputs.map((output) => output.buffer);
    });
    return { runSync };
  }),
};
