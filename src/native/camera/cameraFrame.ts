import { Platform } from 'react-native';
import type { Frame, FramePlane } from 'react-native-vision-camera';

import type { CameraImage, ImageOrientation } from '@/domain/detectors/smile/cameraImage';

interface YuvFrame extends Pick<Frame, 'width' | 'height' | 'orientation' | 'isMirrored'> {
  getPlanes(): Pick<FramePlane, 'bytesPerRow' | 'getPixelBuffer'>[];
}

// A worklet copies what it captures, so it captures this boolean and not the Platform module.
const IS_IOS = Platform.OS === 'ios';

/**
 * `frame.orientation` names the buffer edge that holds the top of the scene. With `isMirrored`,
 * Android means the buffer as delivered, and iOS means the buffer after it has been flipped.
 */
function getRotationDegrees({
  orientation,
  isMirrored,
}: YuvFrame): ImageOrientation['rotationDegrees'] {
  'worklet';
  const areSidesSwapped = IS_IOS && isMirrored;
  switch (orientation) {
    case 'up':
      return 0;
    case 'left':
      return areSidesSwapped ? 270 : 90;
    case 'down':
      return 180;
    case 'right':
      return areSidesSwapped ? 90 : 270;
  }
}

/** Returns a view of the luma plane of a YUV frame. It is invalid after `frame.dispose()`. */
export function readCameraImage(frame: YuvFrame): CameraImage {
  'worklet';
  const lumaPlane = frame.getPlanes()[0];
  if (!lumaPlane) throw new Error("frame has no planes, expected pixelFormat='yuv'");
  // On Android, the plane's width includes row padding and the frame's bytesPerRow is 0.
  return {
    bytes: new Uint8Array(lumaPlane.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    bytesPerRow: lumaPlane.bytesPerRow,
    rotationDegrees: getRotationDegrees(frame),
    isMirrored: frame.isMirrored,
  };
}
