import { GRID_CELL_COUNT, GRID_SIZE, type LumaGrid } from '@/domain/detectors/motion/lumaGrid';
import type { Face } from '@/domain/detectors/smile/faceFrame';

/** The moving subject is a balloon. Its measures are fractions of the square image. */
export const SUBJECT = { centerY: 0.32, radius: 0.09 };
export const FACE_CENTER_Y = 0.58;

const FACE_SPACING = 0.14;
const SUBJECT_LUMA = 40;
const TOP_ROW_LUMA = 170;
const LUMA_DECREASE_PER_ROW = 3;
const RESTING_MOUTH = { mouthWidth: 0.5, cornerLift: 0.01 };
const SMILING_MOUTH = { mouthWidth: 0.73, cornerLift: 0.11 };

/** What the fake camera sees. */
export interface CameraScene {
  subjectCenterX: number;
  brightness: number;
  visibleFaceCount: number;
  smilingFaceCount: number;
}

export function getFaceCenterX(faceIndex: number): number {
  // Faces fill fixed positions outward from the middle, so that a new face moves no other.
  const direction = faceIndex % 2 === 0 ? -1 : 1;
  return 0.5 + direction * Math.ceil(faceIndex / 2) * FACE_SPACING;
}

export function createSceneLumaGrid(scene: CameraScene, timeMs: number): LumaGrid {
  const cells = new Uint8Array(GRID_CELL_COUNT).map((_, index) => {
    const row = Math.floor(index / GRID_SIZE);
    const offsetX = (index % GRID_SIZE) / GRID_SIZE - scene.subjectCenterX;
    const isSubject = Math.hypot(offsetX, row / GRID_SIZE - SUBJECT.centerY) < SUBJECT.radius;
    const luma = isSubject ? SUBJECT_LUMA : TOP_ROW_LUMA - row * LUMA_DECREASE_PER_ROW;
    return Math.min(255, luma * scene.brightness);
  });
  return { cells, timeMs };
}

export function createSceneFaces(visibleCount: number, smilingCount: number): Face[] {
  return Array.from({ length: visibleCount }, (_, index) => ({
    centerX: getFaceCenterX(index),
    centerY: FACE_CENTER_Y,
    size: FACE_SPACING,
    yawDegrees: 0,
    pitchDegrees: 0,
    rollDegrees: 0,
    ...(index < smilingCount ? SMILING_MOUTH : RESTING_MOUTH),
  }));
}
