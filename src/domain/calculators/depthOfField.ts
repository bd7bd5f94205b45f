import { removeRoundingError } from '@/domain/removeRoundingError';

interface DepthOfFieldInput {
  focalLengthMm: number;
  fNumber: number;
  subjectDistanceM: number;
  cocMm: number;
}

export interface DepthOfField {
  hyperfocalDistanceM: number;
  nearLimitM: number;
  /** Infinity when the subject is at or beyond the hyperfocal distance. */
  farLimitM: number;
  /** Infinity when `farLimitM` is. */
  totalDepthM: number;
}

const MM_PER_M = 1000;

/** Returns null when the subject is at or within the focal length, where a lens forms no image. */
export function calculateDepthOfField(input: DepthOfFieldInput): DepthOfField | null {
  const { focalLengthMm, fNumber, subjectDistanceM, cocMm } = input;
  const focalLengthM = removeRoundingError(focalLengthMm / MM_PER_M);
  if (subjectDistanceM <= focalLengthM) return null;

  const hyperfocalDistanceM = removeRoundingError(
    (focalLengthMm ** 2 / (fNumber * cocMm) + focalLengthMm) / MM_PER_M,
  );
  const numerator = subjectDistanceM * (hyperfocalDistanceM - focalLengthM);
  const nearLimitM = numerator / (hyperfocalDistanceM + subjectDistanceM - 2 * focalLengthM);
  const farLimitM =
    subjectDistanceM >= hyperfocalDistanceM
      ? Infinity
      : numerator / (hyperfocalDistanceM - subjectDistanceM);
  return { hyperfocalDistanceM, nearLimitM, farLimitM, totalDepthM: farLimitM - nearLimitM };
}
