import { type ReactElement, useEffect, useMemo } from 'react';
import {
  type CameraFrameOutput,
  type CameraPhotoOutput,
  CommonResolutions,
  NativePreviewView,
  useFrameOutput,
  usePhotoOutput,
  usePreviewOutput,
} from 'react-native-vision-camera';

import type { LumaGrid } from '@/domain/detectors/motion/lumaGrid';
import type { FaceFrame } from '@/domain/detectors/smile/faceFrame';
import type { CameraPreviewProps } from '@/services/phoneCamera';

import { type CameraSensor, useHasSubscriber, useSessionStateReport } from './cameraSensor';
import { useFaceModels } from './faceModels';
import { createFrameProcessor } from './frameProcessor';
import { useCameraSession } from './useCameraSession';

interface CameraSensors {
  lumaGrids: CameraSensor<LumaGrid>;
  faces: CameraSensor<FaceFrame>;
}

interface Props extends CameraPreviewProps, CameraSensors {
  /** Returns the function that unregisters the output. */
  registerPhotoOutput: (output: CameraPhotoOutput) => () => void;
}

/** The output stays attached with no subscriber, because attaching it restarts the preview. */
function useSensorOutput({ lumaGrids, faces }: CameraSensors): CameraFrameOutput {
  const isLumaGridEnabled = useHasSubscriber(lumaGrids);
  const faceModels = useFaceModels(useHasSubscriber(faces), faces.emitError);

  const onFrame = useMemo(() => {
    if (!isLumaGridEnabled && !faceModels) return undefined;
    return createFrameProcessor({
      isLumaGridEnabled,
      faceModels,
      onLumaGrid: lumaGrids.emitSample,
      onFaceFrame: faces.emitSample,
      onError(error) {
        lumaGrids.emitError(error);
        faces.emitError(error);
      },
    });
  }, [isLumaGridEnabled, faceModels, lumaGrids, faces]);

  return useFrameOutput({
    // The default format is not readable by the CPU on Android.
    pixelFormat: 'yuv',
    // Faces in a group are too small at VGA. The cost of sampling does not depend on resolution.
    targetResolution: CommonResolutions.HD_4_3,
    onFrame,
    // Frames are dropped during every face analysis, and the default handler logs each one.
    onFrameDropped() {},
  });
}

export function CameraPreview(props: Props): ReactElement {
  const { facing, zoom, isActive, style, onError, lumaGrids, faces, registerPhotoOutput } = props;
  const previewOutput = usePreviewOutput();
  const photoOutput = usePhotoOutput();
  const sensorOutput = useSensorOutput({ lumaGrids, faces });
  // An earlier output has priority when the session selects a resolution.
  const outputs = [previewOutput, photoOutput, sensorOutput];
  const sessionState = useCameraSession({ facing, zoom, isActive, outputs, onError });
  useSessionStateReport(lumaGrids, sessionState);
  useSessionStateReport(faces, sessionState);

  useEffect(() => {
    if (isActive) return registerPhotoOutput(photoOutput);
  }, [isActive, photoOutput, registerPhotoOutput]);

  // Android's default mode uses a SurfaceView, which does not support view layering.
  return (
    <NativePreviewView
      previewOutput={previewOutput}
      implementationMode="compatible"
      style={style}
    />
  );
}
