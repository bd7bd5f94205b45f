import { removeRoundingError } from '@/domain/removeRoundingError';

import { type SensorGeometry } from './sensorFormat';

interface NpfRuleInput {
  focalLengthMm: number;
  fNumber: number;
  pixelPitchUm: number;
}

const FULL_FRAME_DIAGONAL_UM = Math.hypot(36_000, 24_000);

/** The longest exposure without visible star trails at normal viewing size. */
export function calculate500RuleExposureS(focalLengthMm: number, cropFactor: number): number {
  return floorToTenth(500 / (focalLengthMm * cropFactor));
}

/** The longest exposure in which stars stay points at pixel level. */
export function calculateNpfRuleExposureS({
  focalLengthMm,
  fNumber,
  pixelPitchUm,
}: NpfRuleInput): number {
  return floorToTenth((35 * fNumber + 30 * pixelPitchUm) / focalLengthMm);
}

export function calculatePixelPitchUm(megapixels: number, sensor: SensorGeometry): number {
  const heightPx = Math.sqrt((megapixels * 1_000_000) / sensor.aspectRatio);
  const diagonalPx = Math.hypot(heightPx * sensor.aspectRatio, heightPx);
  return FULL_FRAME_DIAGONAL_UM / sensor.cropFactor / diagonalPx;
}

function floorToTenth(value: number): number {
  return Math.floor(removeRoundingError(value * 10)) / 10;
}
