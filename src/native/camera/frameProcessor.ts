import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { type LumaGrid, sampleLumaGrid } from '@/domain/detectors/motion/lumaGrid';
import type { CameraImage } from '@/domain/detectors/smile/cameraImage';
import { cropDetectionInput, decodeFaceRegions } from '@/domain/detectors/smile/faceDetectionModel';
import {
  type Face,
  FACE_FRAME_INTERVAL_MS,
  type FaceFrame,
} from '@/domain/detectors/smile/faceFrame';
import { cropLandmarkInput, measureFace } from '@/domain/detectors/smile/faceLandmarkModel';

import { readCameraImage } from './cameraFrame';
import type { FaceModels } from './faceModels';

interface FrameProcessorOptions {
  isLumaGridEnabled: boolean;
  /** Null disables face analysis. */
  faceModels: FaceModels | null;
  onLumaGrid: (grid: LumaGrid) => void;
  onFaceFrame: (frame: FaceFrame) => void;
  onError: (error: Error) => void;
}

/** The outputs are views of buffers that the next run of `model` overwrites. */
function runModel(model: TfliteModel, input: Float32Array<ArrayBuffer>): Float32Array[] {
  'worklet';
  return model.runSync([input.buffer]).map((buffer) => new Float32Array(buffer));
}

function findFaces(image: CameraImage, models: FaceModels): Face[] {
  'worklet';
  const detectionOutputs = runModel(models.detection, cropDetectionInput(image));
  return decodeFaceRegions(image, detectionOutputs)
    .map((region) => {
      const landmarkOutputs = runModel(models.landmarks, cropLandmarkInput(image, region));
      return measureFace(image, region, landmarkOutputs);
    })
    .filter((face) => face !== null);
}

/** Returns the worklet for the camera thread. The callbacks run on the JS thread. */
export function createFrameProcessor(options: FrameProcessorOptions): (frame: Frame) => void {
  const { isLumaGridEnabled, faceModels, onLumaGrid, onFaceFrame, onError } = options;
  const lastFaceTimeMs = createSynchronizable(-Infinity);

  function reportFailure(message: string): void {
    onError(new Error(`frame analysis failed: ${message}`));
  }

  return (frame) => {
    'worklet';
    try {
      // `frame.timestamp` differs in unit between platforms and can differ in origin between cameras.
      const timeMs = performance.now();
      if (isLumaGridEnabled)
        scheduleOnRN(onLumaGrid, sampleLumaGrid(readCameraImage(frame), timeMs));
      if (faceModels && timeMs - lastFaceTimeMs.getBlocking() >= FACE_FRAME_INTERVAL_MS) {
        lastFaceTimeMs.setBlocking(timeMs);
        scheduleOnRN(onFaceFrame, { timeMs, faces: findFaces(readCameraImage(frame), faceModels) });
      }
    } catch (error) {
      // VisionCamera only logs an exception, which would leave an armed mode that never fires.
      scheduleOnRN(reportFailure, String(error));
    } finally {
      // The camera stalls if a frame is not disposed.
      frame.dispose();
    }
  };
}
