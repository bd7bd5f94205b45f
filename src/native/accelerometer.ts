import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { AccelerationSample } from '@/domain/detectors/samples';
import type { Sensor } from '@/services/sensor';

import { createAsyncSensor } from './asyncSensor';

// Android forwards a sample only after more than this many whole milliseconds. With 10, a 200 Hz
// sensor would deliver every third sample (67 Hz); 8 also tolerates 1 ms of jitter.
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 8 : 10;

/** Delivers about 100 samples a second. Android 12+ needs HIGH_SAMPLING_RATE_SENSORS for that. */
export function createAccelerometer(): Sensor<AccelerationSample> {
  return createAsyncSensor('accelerometer', async ({ onSample }) => {
    // Without the hardware, both platforms accept a listener and never call it.
    if (!(await Accelerometer.isAvailableAsync())) throw new Error('accelerometer is unavailable');

    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    return Accelerometer.addListener(({ x, y, z, timestamp }) =>
      onSample({ x, y, z, timeMs: 1000 * timestamp }),
    );
  });
}
