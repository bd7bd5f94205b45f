// The input and output of MediaPipe's full-range face detection model (BlazeFace).
import { type CameraImage, getUprightSize } from './cameraImage';
import { cropImage, type Region } from './imageCrop';

/** Each face costs one crop and one run of the landmark model for every analysed frame. */
const MAX_FACE_COUNT = 6;

const INPUT_SIZE = 192;
const ANCHORS_PER_SIDE = 48;
/** The center and size of the box, then six keypoints, of which the first two are the eyes. */
const VALUES_PER_ANCHOR = 16;
/** The landmark model expects a margin of 25% on each side of the face box. */
const REGION_SCALE = 1.5;

/** The prediction of one anchor, in input pixels from the center of the input. */
interface Candidate {
  probability: number;
  x: number;
  y: number;
  size: number;
  eyeDeltaX: number;
  eyeDeltaY: number;
}

function getEnclosingRegion(image: CameraImage): Region {
  'worklet';
  const { width, height } = getUprightSize(image);
  const size = Math.max(width, height);
  return { centerX: width / 2, centerY: height / 2, size, rotationRadians: 0 };
}

export function cropDetectionInput(image: CameraImage): Float32Array<ArrayBuffer> {
  'worklet';
  return cropImage(image, getEnclosingRegion(image), { size: INPUT_SIZE, blackValue: -1 });
}

function decodeCandidate(boxes: Float32Array, anchorIndex: number, logit: number): Candidate {
  'worklet';
  const [x = 0, y = 0, width = 0, height = 0, leftX = 0, leftY = 0, rightX = 0, rightY = 0] =
    boxes.subarray(anchorIndex * VALUES_PER_ANCHOR);
  const anchorSpacing = INPUT_SIZE / ANCHORS_PER_SIDE;
  return {
    probability: 1 / (1 + Math.exp(-logit)),
    x: x + ((anchorIndex % ANCHORS_PER_SIDE) + 0.5) * anchorSpacing - INPUT_SIZE / 2,
    y: y + (Math.floor(anchorIndex / ANCHORS_PER_SIDE) + 0.5) * anchorSpacing - INPUT_SIZE / 2,
    size: Math.max(width, height),
    eyeDeltaX: rightX - leftX,
    eyeDeltaY: rightY - leftY,
  };
}

/** Several anchors respond to each face. Groups those centered inside a more probable box. */
function groupByFace(candidates: Candidate[]): Candidate[][] {
  'worklet';
  const groups: [Candidate, ...Candidate[]][] = [];
  for (const candidate of candidates.slice().sort((a, b) => b.probability - a.probability)) {
    const group = groups.find(
      ([best]) => Math.hypot(candidate.x - best.x, candidate.y - best.y) < best.size / 2,
    );
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups;
}

/** The weighted mean of a group is steadier between frames than its most probable member. */
function calculateMean(group: Candidate[], key: keyof Candidate): number {
  'worklet';
  const totalWeight = group.reduce((sum, member) => sum + member.probability, 0);
  return group.reduce((sum, member) => sum + member[key] * member.probability, 0) / totalWeight;
}

/** Returns the region to crop for each face, largest first, rotated to level the eyes. */
export function decodeFaceRegions(image: CameraImage, outputs: Float32Array[]): Region[] {
  'worklet';
  const [boxes, logits] = outputs;
  if (!boxes || !logits) {
    throw new Error(`face detection model returned outputCount=${outputs.length}, expected 2`);
  }
  const candidates: Candidate[] = [];
  const anchorCount = logits.length;
  for (let index = 0; index < anchorCount; index++) {
    const logit = logits[index] ?? 0;
    if (logit > 0) candidates.push(decodeCandidate(boxes, index, logit));
  }
  const inputRegion = getEnclosingRegion(image);
  const scale = inputRegion.size / INPUT_SIZE;
  return groupByFace(candidates)
    .map((group) => ({
      centerX: inputRegion.centerX + calculateMean(group, 'x') * scale,
      centerY: inputRegion.centerY + calculateMean(group, 'y') * scale,
      size: calculateMean(group, 'size') * scale * REGION_SCALE,
      rotationRadians: Math.atan2(
        calculateMean(group, 'eyeDeltaY'),
        calculateMean(group, 'eyeDeltaX'),
      ),
    }))
    .sort((a, b) => b.size - a.size)
    .slice(0, MAX_FACE_COUNT);
}
