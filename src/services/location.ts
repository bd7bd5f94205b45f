import type { Coordinates } from '@/domain/coordinates';
import type { PositionFix } from '@/domain/detectors/distanceDetector';

import type { Sensor } from './sensor';

/** Delivers about one fix a second. The caller obtains the location permission first. */
export interface LocationService extends Sensor<PositionFix> {
  /** Rejects if location services are off or no position is available. */
  getCurrentPosition(): Promise<Coordinates>;
}
