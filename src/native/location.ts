import * as Location from 'expo-location';

import type { PositionFix } from '@/domain/detectors/distanceDetector';
import type { LocationService } from '@/services/location';

import { createAsyncSensor } from './asyncSensor';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // The Android dialog pauses the activity. The caller resubscribes on every return to the
  // foreground, so a declined dialog would reopen indefinitely.
  mayShowUserSettingsDialog: false,
};

function convertToFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // Android omits a missing value.
    accuracyM: coords.accuracy ?? null,
    // iOS reports an unknown speed as -1.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    timeMs: timestamp,
  };
}

export function createLocationService(): LocationService {
  const sensor = createAsyncSensor<PositionFix>('location', async ({ onSample, onError }) => {
    // With location services off, Android accepts the watch and delivers nothing.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('location services are off');

    return Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => onSample(convertToFix(location)),
      (reason) => onError(new Error(`location updates ended: ${reason}`)),
    );
  });

  return {
    ...sensor,
    async getCurrentPosition() {
      // Below High, Android prefers network positioning, which fails where there is no coverage.
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      });
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
