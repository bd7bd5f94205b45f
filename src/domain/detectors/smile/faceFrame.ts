/** The time between analysed camera frames. Analysing all 30 a second would heat the phone. */
export const FACE_FRAME_INTERVAL_MS = 125;

/** The rotation of a head. All angles are near 0 if it is upright and faces the camera. */
export interface HeadPose {
  yawDegrees: number;
  pitchDegrees: number;
  rollDegrees: number;
}

/** The shape of a mouth, in units of the distance between the outer eye corners. */
export interface MouthShape {
  mouthWidth: number;
  /** The height of the mouth corners above the middle of the lips. */
  cornerLift: number;
}

/** The position of a face in the upright image, as fractions of the image's longer side. */
export interface FacePosition {
  centerX: number;
  centerY: number;
  size: number;
}

export interface Face extends FacePosition, HeadPose, MouthShape {}

/** The faces in one camera frame. `timeMs` is monotonic and has an arbitrary origin. */
export interface FaceFrame {
  timeMs: number;
  faces: Face[];
}
