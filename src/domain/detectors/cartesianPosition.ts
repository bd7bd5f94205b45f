import type { Coordinates } from '../coordinates';
import type { Vector3 } from './vector3';

const EARTH_RADIUS_M = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns Earth-centered meters, which have no discontinuity at the antimeridian or a pole. */
export function convertToCartesian({ lat, lon }: Coordinates): Vector3 {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadiusM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: parallelRadiusM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}
