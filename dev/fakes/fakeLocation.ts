import type { Coordinates } from '@/domain/coordinates';
import type { PositionFix } from '@/domain/detectors/distanceDetector';
import type { LocationService } from '@/services/location';

import { createFakeSensor, type FakeSensor } from './fakeSensor';
import { createGaussianNoise } from './gaussianNoise';

const FIX_PERIOD_S = 1;
const NOISE_M = 0.5;
const METERS_PER_DEGREE = 111_195;
const GREENWICH: Coordinates = { lat: 51.4779, lon: -0.0015 };

/** Starts at a standstill in Greenwich, with an accuracy of 5 m. */
export interface FakeLocation extends FakeSensor<PositionFix>, LocationService {
  /** The position moves east at this speed while there is a subscriber. */
  setSpeedMps(speedMps: number): void;
  setAccuracyM(accuracyM: number): void;
  setPosition(coordinates: Coordinates): void;
}

export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  const lon = origin.lon + eastM / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180));
  return { lat: origin.lat + northM / METERS_PER_DEGREE, lon: lon - 360 * Math.round(lon / 360) };
}

export function createFakeLocation(): FakeLocation {
  const generateNoise = createGaussianNoise(NOISE_M);
  let position = GREENWICH;
  let speedMps = 0;
  let accuracyM = 5;

  function createFix(timeMs: number): PositionFix {
    position = offsetCoordinates(position, speedMps * FIX_PERIOD_S, 0);
    const measuredPosition = offsetCoordinates(position, generateNoise(), generateNoise());
    return { ...measuredPosition, accuracyM, speedMps, timeMs };
  }

  return {
    ...createFakeSensor({ samplePeriodMs: 1000 * FIX_PERIOD_S, createSample: createFix }),
    getCurrentPosition: () => Promise.resolve(position),
    setSpeedMps(value) {
      speedMps = value;
    },
    setAccuracyM(value) {
      accuracyM = value;
    },
    setPosition(value) {
      position = value;
    },
  };
}
