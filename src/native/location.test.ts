import * as Location from 'expo-location';

import { createMockSensorListener } from '@test/helpers/sensorListener';

import { createLocationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const { getCurrentPositionAsync, hasServicesEnabledAsync, watchPositionAsync } =
  jest.mocked(Location);
const removeWatch = jest.fn();

function createLocation(speed: number): Location.LocationObject {
  const unusedFields = { altitude: null, altitudeAccuracy: null, heading: null };
  return {
    coords: { latitude: 35.68, longitude: 139.69, accuracy: 8, speed, ...unusedFields },
    timestamp: 5000,
  };
}

async function startWatch() {
  const listener = createMockSensorListener();
  const unsubscribe = createLocationService().subscribe(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  hasServicesEnabledAsync.mockResolvedValue(true);
  watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe('createLocationService', () => {
  it('starts no watch before subscribe', async () => {
    createLocationService();
    await jest.runAllTimersAsync();

    expect(watchPositionAsync).not.toHaveBeenCalled();
  });

  it('requests every fix at the best accuracy, without a dialog', async () => {
    await startWatch();

    expect(watchPositionAsync.mock.lastCall?.[0]).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  it.each([
    { speed: 1.4, expectedSpeedMps: 1.4 },
    { speed: -1, expectedSpeedMps: null },
  ])('converts a location with speed $speed', async ({ speed, expectedSpeedMps }) => {
    const { listener } = await startWatch();

    watchPositionAsync.mock.lastCall?.[1](createLocation(speed));

    expect(listener.onSample).toHaveBeenCalledWith({
      lat: 35.68,
      lon: 139.69,
      accuracyM: 8,
      speedMps: expectedSpeedMps,
      timeMs: 5000,
    });
  });

  it('removes a watch that starts after unsubscribe', async () => {
    const unsubscribe = createLocationService().subscribe(createMockSensorListener());

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('drops a fix that arrives after unsubscribe', async () => {
    const { listener, unsubscribe } = await startWatch();

    unsubscribe();
    watchPositionAsync.mock.lastCall?.[1](createLocation(0));

    expect(listener.onSample).not.toHaveBeenCalled();
  });

  it('reports that location services are off', async () => {
    hasServicesEnabledAsync.mockResolvedValue(false);

    const { listener } = await startWatch();

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });

  it('reports a stream error and removes the watch', async () => {
    const { listener } = await startWatch();

    watchPositionAsync.mock.lastCall?.[2]?.('denied');

    expect(listener.onError).toHaveBeenCalledWith(new Error('location updates ended: denied'));
    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('returns the current coordinates', async () => {
    getCurrentPositionAsync.mockResolvedValue(createLocation(0));

    expect(await createLocationService().getCurrentPosition()).toEqual({ lat: 35.68, lon: 139.69 });
  });
});
