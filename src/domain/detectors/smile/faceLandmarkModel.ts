// The input and output of MediaPipe's face landmark model (Face Mesh).
import type { Vector3 } from '../vector3';
import type { CameraImage } from './cameraImage';
import type { Face } from './faceFrame';
import { cropImage, type Region } from './imageCrop';

const INPUT_SIZE = 192;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Indices into the 468 landmarks. Left and right are as seen in the image. */
const LANDMARK = {
  forehead: 10,
  chin: 152,
  leftEyeCorner: 33,
  rightEyeCorner: 263,
  leftMouthCorner: 61,
  rightMouthCorner: 291,
  upperLip: 13,
  lowerLip: 14,
};

/** In input pixels: x to the right, y downward, z away from the camera. */
interface Vector extends Vector3 {
  length: number;
}

function getVector(landmarks: Float32Array, fromIndex: number, toIndex: number): Vector {
  'worklet';
  const [x = 0, y = 0, z = 0] = [0, 1, 2].map(
    (axis) => (landmarks[toIndex * 3 + axis] ?? 0) - (landmarks[fromIndex * 3 + axis] ?? 0),
  );
  return { x, y, z, length: Math.hypot(x, y, z) };
}

function projectVector(vector: Vector, axis: Vector): number {
  'worklet';
  return (vector.x * axis.x + vector.y * axis.y + vector.z * axis.z) / axis.length;
}

export function cropLandmarkInput(image: CameraImage, region: Region): Float32Array<ArrayBuffer> {
  'worklet';
  return cropImage(image, region, { size: INPUT_SIZE, blackValue: 0 });
}

/**
 * Measures the face in `region`, or returns null if the model finds none there. The mouth is
 * measured in 3D along the head's own axes, so distance and head rotation have little effect.
 */
export function measureFace(
  image: CameraImage,
  region: Region,
  outputs: Float32Array[],
): Face | null {
  'worklet';
  const [landmarks, presenceLogits] = outputs;
  if (!landmarks || !presenceLogits) {
    throw new Error(`face landmark model returned outputCount=${outputs.length}, expected 2`);
  }
  if ((presenceLogits[0] ?? 0) <= 0) return null;

  const eyeAxis = getVector(landmarks, LANDMARK.leftEyeCorner, LANDMARK.rightEyeCorner);
  const upAxis = getVector(landmarks, LANDMARK.chin, LANDMARK.forehead);
  const mouthAxis = getVector(landmarks, LANDMARK.leftMouthCorner, LANDMARK.rightMouthCorner);
  // The mean of these two vectors leads from the middle of the lips to the middle of the corners.
  const toLeftCorner = getVector(landmarks, LANDMARK.upperLip, LANDMARK.leftMouthCorner);
  const toRightCorner = getVector(landmarks, LANDMARK.lowerLip, LANDMARK.rightMouthCorner);
  const lift = (projectVector(toLeftCorner, upAxis) + projectVector(toRightCorner, upAxis)) / 2;
  const longerSide = Math.max(image.width, image.height);
  return {
    centerX: region.centerX / longerSide,
    centerY: region.centerY / longerSide,
    size: region.size / longerSide,
    yawDegrees: Math.asin(eyeAxis.z / eyeAxis.length) * DEGREES_PER_RADIAN,
    pitchDegrees: Math.asin(upAxis.z / upAxis.length) * DEGREES_PER_RADIAN,
    rollDegrees: region.rotationRadians * DEGREES_PER_RADIAN,
    mouthWidth: mouthAxis.length / eyeAxis.length,
    cornerLift: lift / eyeAxis.length,
  };
}
