const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * On Android, Sentry captures React host exceptions even with `enableNativeCrashHandling: false`,
 * and those events bypass `beforeSend`. A native sample rate of 0 drops them. Events from
 * JavaScript are unaffected, because the native SDK does not sample a finished envelope.
 */
module.exports = function withoutNativeSentryEvents(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, 'io.sentry.sample-rate', '0.0');
    return manifestConfig;
  });
};
