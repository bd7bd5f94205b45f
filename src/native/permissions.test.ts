import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { createPermissions } from './permissions';

/** Each test concerns one library, so all libraries share these two native calls. */
const mockGetStatus = jest.fn();
const mockRequest = jest.fn();

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: () => mockGetStatus(),
  requestForegroundPermissionsAsync: () => mockRequest('location'),
}));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: () => mockGetStatus(),
  requestPermissionsAsync: (isWriteOnly: boolean) => mockRequest('photos', { isWriteOnly }),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: () => mockGetStatus(),
  requestPermissionsAsync: () => mockRequest('notifications'),
  getExactAlarmPermissionsAsync: () => mockGetStatus(),
  requestExactAlarmPermissionsAsync: () => mockRequest('exactAlarms'),
}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    checkRecordingPermissions: () => mockGetStatus(),
    requestRecordingPermissions: () => mockRequest('microphone'),
  },
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: () => mockRequest('camera'),
  },
}));

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockGetStatus.mockResolvedValue({ granted: false, status: 'undetermined' });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(mockRequest);
  jest.mocked(Linking.sendIntent).mockResolvedValue();
});

describe('createPermissions', () => {
  it.each([
    ['camera', true, true],
    ['camera', false, false],
    ['microphone', 'Granted', true],
    ['microphone', 'Undetermined', false],
    ['notifications', { granted: true, status: 'granted' }, true],
    ['notifications', { granted: true, status: 'denied' }, false],
    ['exactAlarms', { granted: true }, true],
    ['exactAlarms', { granted: false }, false],
    ['location', { granted: true, android: { accuracy: 'coarse' } }, true],
    ['location', { granted: false }, false],
  ] as const)('resolves a %s request answered with %j to %s', async (name, response, expected) => {
    mockRequest.mockResolvedValue(response);

    expect(await createPermissions().requestPermission(name)).toBe(expected);
    expect(mockRequest.mock.calls).toEqual([[name]]);
  });

  it.each([
    [{ granted: true, android: { accuracy: 'fine' } }, true],
    [{ granted: true, android: { accuracy: 'coarse' } }, false],
    [{ granted: true, ios: { accuracy: 'full' } }, true],
    [{ granted: true, ios: { accuracy: 'reduced' } }, false],
    [{ granted: false, ios: { accuracy: 'full' } }, false],
  ])('resolves precise location with status %j to %s', async (response, expected) => {
    mockGetStatus.mockResolvedValue(response);

    expect(await createPermissions().hasPermission('preciseLocation')).toBe(expected);
  });

  it('makes no native request for a granted permission', async () => {
    mockGetStatus.mockResolvedValue('Granted');

    expect(await createPermissions().requestPermission('microphone')).toBe(true);
    expect(mockRequest).not.toHaveBeenCalled();
  });

  it('shows no second prompt while one is open', async () => {
    const permissions = createPermissions();
    mockRequest.mockReturnValue(new Promise(() => {}));

    void permissions.requestPermission('camera');
    void permissions.requestPermission('microphone');
    await new Promise<void>((resolve) => setImmediate(resolve));

    expect(mockRequest.mock.calls).toEqual([['camera']]);
  });

  it('requests write-only access to the photo library', async () => {
    setApiLevel(29);
    mockRequest.mockResolvedValue({ granted: true });

    await createPermissions().requestPermission('photoLibrary');

    expect(mockRequest).toHaveBeenCalledWith('photos', { isWriteOnly: true });
  });

  it("opens the app's settings page where the Bluetooth page is not available", async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

    await createPermissions().openSettings('bluetooth');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'ios') {
    it('counts Bluetooth as granted', async () => {
      expect(await createPermissions().hasPermission('bluetooth')).toBe(true);
    });
  }

  if (Platform.OS === 'android') {
    it.each([
      [30, { [FINE_LOCATION]: 'granted' }, true],
      [31, { [SCAN]: 'granted', [CONNECT]: 'granted' }, true],
      [31, { [SCAN]: 'granted', [CONNECT]: 'never_ask_again' }, false],
    ])('resolves Bluetooth on API level %i with %j to %s', async (apiLevel, results, expected) => {
      setApiLevel(apiLevel);
      mockRequest.mockResolvedValue(results);

      expect(await createPermissions().requestPermission('bluetooth')).toBe(expected);
      expect(mockRequest).toHaveBeenCalledWith(Object.keys(results));
    });

    it('needs no photo library permission from API level 30', async () => {
      setApiLevel(30);

      expect(await createPermissions().hasPermission('photoLibrary')).toBe(true);
    });

    it.each([
      ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
      ['locationServices', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ] as const)('opens the system page for %s', async (page, expectedAction) => {
      await createPermissions().openSettings(page);

      expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
    });
  }
});
