import { getPosition } from 'suncalc';

import { type Coordinates } from '@/domain/coordinates';

/** suncalc adds this constant refraction to every altitude below the geometric horizon. */
const HORIZON_REFRACTION_DEG = 0.484;

/** Returns the geometric (unrefracted) altitude, in which the solar events are defined. */
export function calculateSunAltitudeDeg({ lat, lon }: Coordinates, timeMs: number): number {
  const apparentAltitudeDeg = getPosition(new Date(timeMs), lat, lon).altitude;
  return (
    apparentAltitudeDeg -
    calculateRefractionDeg(Math.max(apparentAltitudeDeg, HORIZON_REFRACTION_DEG))
  );
}

/** Bennett's formula. */
function calculateRefractionDeg(apparentAltitudeDeg: number): number {
  const angleDeg = apparentAltitudeDeg + 7.31 / (apparentAltitudeDeg + 4.4);
  const refractionArcmin = 1 / Math.tan((angleDeg * Math.PI) / 180);
  return refractionArcmin / 60;
}
