import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LumaGrid } from '@/domain/detectors/motion/lumaGrid';
import type { FaceFrame } from '@/domain/detectors/smile/faceFrame';

import type { Sensor } from './sensor';

export interface CameraPreviewProps {
  facing: 'front' | 'back';
  /** 1 is the normal lens. A value outside the camera's range is clamped. */
  zoom: number;
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** The camera failed to start or has stopped. Sensor listeners get the same error. */
  onError: (error: Error) => void;
}

/**
 * The phone's own camera. It runs only while an active `Preview` is mounted, and at most one may be
 * active. Frames are analysed only while a sensor has a subscriber; either may come first.
 */
export interface PhoneCamera {
  Preview: ComponentType<CameraPreviewProps>;
  lumaGrids: Sensor<LumaGrid>;
  faces: Sensor<FaceFrame>;
  /** Resolves to the URI of a temporary file. Rejects unless an active `Preview` is mounted. */
  capturePhoto(): Promise<string>;
}
