import { removeRoundingError } from '@/domain/removeRoundingError';

interface DepthOfFieldInput {
  focalLengthMm: number;
  fNumber: number;
  subjectDistanceM: number;
  cocMm: number;
}

export interface DepthOfField {
  subjectDistanceM: number;
  hyperfocalDistanceM: number;
  nearLimitM: number;
  /** Infinity when the subject is at or beyond the hyperfocal distance. */
  farLimitM: number;
  /** Infinity when `farLimitM` is. */
  totalDepthM: number;
}

const MM_PER_M = 1000;

/** A lens forms no image of a subject at or within its focal length. */
export function canFocusAt(subjectDistanceM: number, focalLengthMm: number): boolean {
  return removeRoundingError(subjectDistanceM * MM_PER_M) > focalLengthMm;
}

/** Returns null if the lens cannot focus at `subjectDistanceM`. */
export function calculateDepthOfField(input: DepthOfFieldInput): DepthOfField | null {
  const { focalLengthMm, fNumber, subjectDistanceM, cocMm } = input;
  if (!canFocusAt(subjectDistanceM, focalLengthMm)) return null;

  const focalLengthM = focalLengthMm / MM_PER_M;
  const hyperfocalDistanceM = removeRoundingError(
    (focalLengthMm ** 2 / (fNumber * cocMm) + focalLengthMm) / MM_PER_M,
  );
  const numerator = subjectDistanceM * (hyperfocalDistanceM - focalLengthM);
  const nearLimitM = numerator / (hyperfocalDistanceM + subjectDistanceM - 2 * focalLengthM);
  const farLimitM =
    subjectDistanceM >= hyperfocalDistanceM
      ? Infinity
      : numerator / (hyperfocalDistanceM - subjectDistanceM);
  return {
    subjectDistanceM,
    hyperfocalDistanceM,
    nearLimitM,
    farLimitM,
    totalDepthM: farLimitM - nearLimitM,
  };
}
