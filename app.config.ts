import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.example.cameratrigger';
const ACCENT_COLOR = '#ffb020';
const BACKGROUND_COLOR = '#0c0d10';
const PHOTO_LIBRARY_USAGE = 'Photos that you take with the phone are saved to your library.';

// `npm run check:native` compares the permissions that result with scripts/checkNative/expected.ts.
const config: ExpoConfig = {
  name: 'Camera Trigger',
  slug: 'camera-trigger',
  version: '1.0.0',
  scheme: 'cameratrigger',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // The root view shows between the splash screen and the first screen. Its default is white.
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSCameraUsageDescription:
        'The camera watches for motion or a smile, and takes your selfies. Pictures stay on your phone.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptiveIcon.png',
      // Android tints the alpha channel, so the single-color foreground serves here too.
      monochromeImage: './assets/images/adaptiveIcon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.CAMERA',
      // Without it, expo-sensors samples the accelerometer at 5 Hz on Android 12 and later.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Declared by Expo's template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      // The manifest merger can infer it for LiteRT's GPU library, which declares no target SDK.
      'android.permission.READ_PHONE_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    'expo-router',
    // The minimum that react-native-fast-tflite declares.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    // Android's contrast scrim would be gray or white behind the buttons in the night theme.
    ['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
    ],
    // Manifest mods run in reverse order, so this must precede react-native-ble-plx.
    './plugins/withoutDuplicateLocationPermissions',
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        // An error event must reach a backgrounded app, which then cancels the end notification.
        modes: ['central'],
        bluetoothAlwaysPermission:
          'Bluetooth connects to your camera trigger, to start a shoot and follow its progress.',
      },
    ],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission:
          'The microphone listens for a sound or your wake word to fire the shutter. No audio is saved or sent.',
        iosBackgroundMode: false,
        androidPermissions: ['android.permission.RECORD_AUDIO'],
        androidForegroundService: false,
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    // Must precede expo-location, whose `motionUsagePermission: false` deletes the same key.
    ['expo-sensors', { motionPermission: 'Shaking or bumping the phone fires the shutter.' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location gives sunrise and sunset times, and fires the shutter as you travel. It stays on your phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: PHOTO_LIBRARY_USAGE,
        photosPermission: PHOTO_LIBRARY_USAGE,
        granularPermissions: [],
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notificationIcon.png',
        color: ACCENT_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    // Native initialization would start Sentry before the user's consent is known.
    ['@sentry/react-native/expo', { useNativeInit: false, disableAutoUpload: true }],
    './plugins/withoutNativeSentryEvents',
  ],
};

export default config;
