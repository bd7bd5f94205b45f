const { withAndroidManifest } = require('expo/config-plugins');

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * react-native-ble-plx declares both location permissions as `uses-permission-sdk-23` with
 * maxSdkVersion=30. That conflicts with the unlimited declarations that expo-location needs.
 */
module.exports = function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map(
      (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }),
    );
    return manifestConfig;
  });
};
