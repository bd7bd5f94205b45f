// docs/privacy.md gives the reason for each entry.

export const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

export const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  // Never requested. App Store Connect rejects a binary that links these APIs without the keys.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export const EXPECTED_IOS_BACKGROUND_MODES = ['bluetooth-central'];

/** Describes each name that is in only one of the two lists. */
export function listDifferences(label: string, actual: string[], expected: string[]): string[] {
  const unexpectedNames = [...new Set(actual)].filter((name) => !expected.includes(name));
  const missingNames = expected.filter((name) => !actual.includes(name));
  return [
    ...unexpectedNames.map((name) => `unexpected ${label}: ${name}`),
    ...missingNames.map((name) => `missing ${label}: ${name}`),
  ];
}
