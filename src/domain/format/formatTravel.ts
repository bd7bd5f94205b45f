import { METERS_PER_FOOT, type Units } from '../units';

const METERS_PER_MILE = 5280 * METERS_PER_FOOT;

/** For a running counter: "85 m", "1.20 km", "279 ft", "2.50 mi". */
export function formatTravel(distanceM: number, units: Units): string {
  if (units === 'metric') {
    return distanceM < 1000 ? `${Math.round(distanceM)} m` : `${(distanceM / 1000).toFixed(2)} km`;
  }
  return distanceM < METERS_PER_MILE
    ? `${Math.round(distanceM / METERS_PER_FOOT)} ft`
    : `${(distanceM / METERS_PER_MILE).toFixed(2)} mi`;
}
