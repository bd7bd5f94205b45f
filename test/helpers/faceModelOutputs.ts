/** The prediction of one of the 48 × 48 anchors. Lengths are in pixels of the 192 × 192 input. */
interface AnchorPrediction {
  column: number;
  row: number;
  size: number;
  logit?: number;
  eyeDeltaY?: number;
}

/** Returns the face detection model's outputs, with the eyes 10 pixels apart horizontally. */
export function createDetectionOutputs(predictions: AnchorPrediction[]) {
  const boxes = new Float32Array(48 * 48 * 16);
  const logits = new Float32Array(48 * 48).fill(-10);
  for (const { column, row, size, logit = 2, eyeDeltaY = 0 } of predictions) {
    const anchorIndex = row * 48 + column;
    boxes.set([0, 0, size, size, -5, 0, 5, eyeDeltaY], anchorIndex * 16);
    logits[anchorIndex] = logit;
  }
  return [boxes, logits];
}

const FRONTAL_LANDMARKS = [
  { index: 10, x: 0, y: -70 },
  { index: 152, x: 0, y: 70 },
  { index: 33, x: -50, y: -30 },
  { index: 263, x: 50, y: -30 },
  { index: 61, x: -30, y: 35 },
  { index: 291, x: 30, y: 35 },
  { index: 13, x: 0, y: 38 },
  { index: 14, x: 0, y: 42 },
];

/** Returns the landmark model's outputs for a face with mouthWidth 0.6 and cornerLift 0.05. */
export function createLandmarkOutputs({
  yawDegrees = 0,
  pitchDegrees = 0,
  presenceLogit = 20,
} = {}) {
  const yaw = (yawDegrees * Math.PI) / 180;
  const pitch = (pitchDegrees * Math.PI) / 180;
  const landmarks = new Float32Array(468 * 3);
  for (const { index, x, y } of FRONTAL_LANDMARKS) {
    const z = x * Math.sin(yaw) - y * Math.sin(pitch);
    landmarks.set([96 + x * Math.cos(yaw), 96 + y * Math.cos(pitch), z], index * 3);
  }
  return [landmarks, Float32Array.of(presenceLogit)];
}
