import { formatDuration } from '@/domain/format/formatDuration';
import { formatExposure } from '@/domain/format/formatExposure';
import { formatDecimal } from '@/domain/format/formatNumber';
import { MODES } from '@/domain/modes/modes';
import { removeRoundingError } from '@/domain/removeRoundingError';
import { SECONDS_PER_DAY } from '@/domain/time';

export interface NdFilter {
  marking: string;
  /** Optical density, as printed on the filter. */
  density: number;
  stops: number;
}

/** Stops are as sold: ND1000 is a rounded name for a factor of 1024. */
export const ND_FILTERS: readonly NdFilter[] = [
  { marking: 'ND2', density: 0.3, stops: 1 },
  { marking: 'ND4', density: 0.6, stops: 2 },
  { marking: 'ND8', density: 0.9, stops: 3 },
  { marking: 'ND16', density: 1.2, stops: 4 },
  { marking: 'ND32', density: 1.5, stops: 5 },
  { marking: 'ND64', density: 1.8, stops: 6 },
  { marking: 'ND128', density: 2.1, stops: 7 },
  { marking: 'ND256', density: 2.4, stops: 8 },
  { marking: 'ND400', density: 2.6, stops: 8.6 },
  { marking: 'ND500', density: 2.7, stops: 9 },
  { marking: 'ND1000', density: 3, stops: 10 },
  { marking: 'ND2000', density: 3.3, stops: 11 },
  { marking: 'ND4000', density: 3.6, stops: 12 },
  { marking: 'ND8000', density: 3.9, stops: 13 },
  { marking: 'ND32000', density: 4.5, stops: 15 },
  { marking: 'ND64000', density: 4.8, stops: 16 },
  { marking: 'ND100000', density: 5, stops: 16.6 },
  { marking: 'ND1000000', density: 6, stops: 20 },
];

/** Stacked filters multiply their factors, so their stops add. */
export function sumFilterStops(stackedStops: readonly number[]): number {
  return removeRoundingError(stackedStops.reduce((total, stops) => total + stops, 0));
}

export function calculateNdExposureS(baseExposureS: number, stops: number): number {
  return baseExposureS * 2 ** stops;
}

/** Returns the picked filters, or none once `totalStops` has been typed or stepped away from their sum. */
export function listStackedFilters(
  stackedStops: readonly number[],
  totalStops: number,
): NdFilter[] {
  if (sumFilterStops(stackedStops) !== totalStops) return [];
  return stackedStops.flatMap((stops) => ND_FILTERS.filter((filter) => filter.stops === stops));
}

/** Rounds to a step too small to see in a photo, so that Bulb holds the time that is shown. */
export function roundNdExposureS(exposureS: number): number {
  if (exposureS < 0.3) return 1 / Math.round(1 / exposureS);
  if (exposureS < 1) return Number(exposureS.toFixed(2));
  return Number(exposureS.toFixed(exposureS < 10 ? 1 : 0));
}

export function formatNdExposure(exposureS: number): string {
  const dayCount = exposureS / SECONDS_PER_DAY;
  return dayCount < 2 ? formatExposure(exposureS) : `${formatDecimal(dayCount, 1)} days`;
}

/** Tells the user why Bulb cannot time `exposureS`, if it cannot. */
export function findBulbProblem(exposureS: number): string | undefined {
  const [issue] = MODES.bulb.paramsSchema.safeParse({ exposureS }).error?.issues ?? [];
  switch (issue?.code) {
    case 'too_small':
      return `Bulb starts at ${formatExposure(Number(issue.minimum))}. Set this speed on the camera.`;
    case 'too_big':
      return `Bulb ends at ${formatDuration(Number(issue.maximum))}. Use fewer stops.`;
    default:
      return undefined;
  }
}
