import type { Face, MouthShape } from './faceFrame';

/** A resting mouth drifts by more than a faint smile within a minute, so the window is short. */
export const BASELINE_WINDOW_MS = 2500;

/** The movement of the mouth corners, as fractions of half the resting mouth width. */
export interface CornerMovement {
  outward: number;
  upward: number;
}

interface FaceChange extends CornerMovement {
  /** The median magnitude of `outward + upward` within the baseline itself. */
  noise: number;
  turnDegrees: number;
}

interface FaceBaseline {
  addFace(face: Face, timeMs: number): void;
  /** Returns no change while the baseline is empty. */
  compareFace(face: Face): FaceChange;
}

function calculateMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function measureCornerMovement(resting: MouthShape, current: MouthShape): CornerMovement {
  return {
    outward: current.mouthWidth / resting.mouthWidth - 1,
    upward: (current.cornerLift - resting.cornerLift) / (resting.mouthWidth / 2),
  };
}

/** The median of one person's most recent resting faces. */
export function createFaceBaseline(): FaceBaseline {
  let samples: { face: Face; timeMs: number }[] = [];

  return {
    addFace(face, timeMs) {
      samples = samples.filter((sample) => timeMs - sample.timeMs < BASELINE_WINDOW_MS);
      samples.push({ face, timeMs });
    },
    compareFace(face) {
      const restingFaces = samples.length > 0 ? samples.map((sample) => sample.face) : [face];
      const getMedian = (key: keyof Face): number =>
        calculateMedian(restingFaces.map((restingFace) => restingFace[key]));
      const mouth = { mouthWidth: getMedian('mouthWidth'), cornerLift: getMedian('cornerLift') };
      const deviations = restingFaces
        .map((restingFace) => measureCornerMovement(mouth, restingFace))
        .map(({ outward, upward }) => Math.abs(outward + upward));
      return {
        ...measureCornerMovement(mouth, face),
        noise: calculateMedian(deviations),
        turnDegrees: Math.hypot(
          face.yawDegrees - getMedian('yawDegrees'),
          face.pitchDegrees - getMedian('pitchDegrees'),
        ),
      };
    },
  };
}
