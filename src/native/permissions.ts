import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { VisionCamera } from 'react-native-vision-camera';

import type { PermissionName, Permissions, SettingsPage } from '@/services/permissions';

const ANDROID_11_API_LEVEL = 30;
const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  locationServices: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

interface PermissionHandler {
  isGranted(): Promise<boolean>;
  requestGrant(): Promise<boolean>;
}

const ALWAYS_GRANTED: PermissionHandler = {
  isGranted: async () => true,
  requestGrant: async () => true,
};

export function createPermissions(): Permissions {
  // An Android activity handles one request at a time, and denies a second one without a prompt.
  const promptMutex = new Mutex();
  return {
    hasPermission: (name) => getHandler(name).isGranted(),
    async requestPermission(name) {
      const handler = getHandler(name);
      // On Android a request can pause the activity even if the permission is already granted.
      return (await handler.isGranted()) || promptMutex.runExclusive(handler.requestGrant);
    },
    openSettings,
  };
}

function getHandler(name: PermissionName): PermissionHandler {
  switch (name) {
    case 'bluetooth':
      return getBluetoothHandler();
    case 'notifications':
      return createHandler(
        Notifications.getPermissionsAsync,
        () =>
          Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
        // On Android 13 and later, only `status` also reflects the app's notification switch.
        ({ status }) => status === 'granted',
      );
    case 'exactAlarms':
      return createHandler(
        Notifications.getExactAlarmPermissionsAsync,
        Notifications.requestExactAlarmPermissionsAsync,
        ({ granted }) => granted,
      );
    case 'camera':
      return {
        isGranted: async () => VisionCamera.cameraPermissionStatus === 'authorized',
        requestGrant: () => VisionCamera.requestCameraPermission(),
      };
    case 'photoLibrary':
      return getPhotoLibraryHandler();
    case 'microphone':
      return createHandler(
        () => AudioManager.checkRecordingPermissions(),
        () => AudioManager.requestRecordingPermissions(),
        (status) => status === 'Granted',
      );
    case 'motion':
      // Neither platform has a runtime permission for the accelerometer.
      return ALWAYS_GRANTED;
    case 'location':
    case 'preciseLocation':
      return createHandler(
        Location.getForegroundPermissionsAsync,
        Location.requestForegroundPermissionsAsync,
        (response) => response.granted && (name === 'location' || isPrecise(response)),
      );
  }
}

function createHandler<Response>(
  getResponse: () => Promise<Response>,
  requestResponse: () => Promise<Response>,
  isGrant: (response: Response) => boolean,
): PermissionHandler {
  return {
    isGranted: async () => isGrant(await getResponse()),
    requestGrant: async () => isGrant(await requestResponse()),
  };
}

function getBluetoothHandler(): PermissionHandler {
  if (Platform.OS !== 'android') return ALWAYS_GRANTED;
  const permissions: Permission[] =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  return {
    async isGranted() {
      const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
      return grants.every(Boolean);
    },
    async requestGrant() {
      const results = await PermissionsAndroid.requestMultiple(permissions);
      return permissions.every((name) => results[name] === 'granted');
    },
  };
}

function getPhotoLibraryHandler(): PermissionHandler {
  // Adding a photo needs no permission there, yet the library would ask on Android 11 and 12.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return ALWAYS_GRANTED;
  const isWriteOnly = true;
  return createHandler(
    () => MediaLibrary.getPermissionsAsync(isWriteOnly),
    () => MediaLibrary.requestPermissionsAsync(isWriteOnly),
    ({ granted }) => granted,
  );
}

function isPrecise({ android, ios }: Location.LocationPermissionResponse): boolean {
  return android?.accuracy === 'fine' || ios?.accuracy === 'full';
}

async function openSettings(page: SettingsPage): Promise<void> {
  // iOS has no public URL for its Bluetooth and location pages.
  if (Platform.OS !== 'android' || page === 'app') return Linking.openSettings();
  // sendIntent rejects if the phone lacks the page or does not let the app open it.
  return Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]).catch(() => Linking.openSettings());
}
