import type { CameraPhotoOutput, CapturePhotoSettings } from 'react-native-vision-camera';

import type { LumaGrid } from '@/domain/detectors/motion/lumaGrid';
import type { FaceFrame } from '@/domain/detectors/smile/faceFrame';
import type { PhoneCamera } from '@/services/phoneCamera';

import { CameraPreview } from './CameraPreview';
import { createCameraSensor } from './cameraSensor';

// The shutter sound can come after the re-arm time, and would fire the sound detector in a loop.
const PHOTO_SETTINGS: CapturePhotoSettings = { flashMode: 'off', enableShutterSound: false };

export function createPhoneCamera(): PhoneCamera {
  const lumaGrids = createCameraSensor<LumaGrid>();
  const faces = createCameraSensor<FaceFrame>();
  let photoOutput: CameraPhotoOutput | null = null;

  function registerPhotoOutput(output: CameraPhotoOutput): () => void {
    photoOutput = output;
    return () => {
      // During a screen transition, the next Preview can register before this one unregisters.
      if (photoOutput === output) photoOutput = null;
    };
  }

  return {
    Preview: (props) => (
      <CameraPreview
        {...props}
        lumaGrids={lumaGrids}
        faces={faces}
        registerPhotoOutput={registerPhotoOutput}
      />
    ),
    lumaGrids,
    faces,
    async capturePhoto() {
      if (!photoOutput) throw new Error('capturePhoto requires an active Preview');
      const { filePath } = await photoOutput.capturePhotoToFile(PHOTO_SETTINGS, {});
      return `file://${filePath}`;
    },
  };
}
