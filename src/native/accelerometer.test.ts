import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createMockSensorListener } from '@test/helpers/sensorListener';

import { createAccelerometer } from './accelerometer';

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

const nativeSensor = jest.mocked(Accelerometer);
const removeSubscription = jest.fn();

async function startAccelerometer() {
  const listener = createMockSensorListener();
  const unsubscribe = createAccelerometer().subscribe(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  nativeSensor.isAvailableAsync.mockResolvedValue(true);
  nativeSensor.addListener.mockReturnValue({ remove: removeSubscription });
});

describe('createAccelerometer', () => {
  it('makes no native call before subscribe', () => {
    createAccelerometer();

    expect(nativeSensor.isAvailableAsync).not.toHaveBeenCalled();
  });

  it('sets the interval that yields 100 Hz on the platform', async () => {
    await startAccelerometer();

    expect(nativeSensor.setUpdateInterval).toHaveBeenCalledWith(Platform.OS === 'ios' ? 10 : 8);
  });

  it('converts the timestamp from seconds to milliseconds', async () => {
    const { listener } = await startAccelerometer();

    nativeSensor.addListener.mock.lastCall?.[0]({ x: 0.1, y: 0.2, z: -1, timestamp: 12.5 });

    expect(listener.onSample).toHaveBeenCalledWith({ x: 0.1, y: 0.2, z: -1, timeMs: 12_500 });
  });

  it('releases the sensor on unsubscribe', async () => {
    const { unsubscribe } = await startAccelerometer();

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it('reports missing hardware', async () => {
    nativeSensor.isAvailableAsync.mockResolvedValue(false);

    const { listener } = await startAccelerometer();

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });
});
