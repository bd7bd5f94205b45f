import type { LumaPlane } from '../motion/lumaGrid';

/** The transform from a sensor's pixel buffer to the upright image that the preview shows. */
export interface ImageOrientation {
  /** The clockwise rotation, which is applied first. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** Whether the rotated image is then flipped left to right. */
  isMirrored: boolean;
}

/** The luma plane of a camera frame, as the sensor delivers it. */
export interface CameraImage extends LumaPlane, ImageOrientation {}

export interface Point {
  x: number;
  y: number;
}

export function getUprightSize(image: CameraImage): { width: number; height: number } {
  'worklet';
  const { width, height } = image;
  return image.rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Converts pixel coordinates in the upright image to coordinates in `image.bytes`. */
export function convertToBufferPoint(image: CameraImage, uprightPoint: Point): Point {
  'worklet';
  const x = image.isMirrored ? getUprightSize(image).width - uprightPoint.x : uprightPoint.x;
  const { y } = uprightPoint;
  switch (image.rotationDegrees) {
    case 0:
      return { x, y };
    case 90:
      return { x: y, y: image.height - x };
    case 180:
      return { x: image.width - x, y: image.height - y };
    case 270:
      return { x: image.width - y, y: x };
  }
}
