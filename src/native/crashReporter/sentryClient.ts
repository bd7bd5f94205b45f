import * as Sentry from '@sentry/react-native';

import { sanitizeEvent } from './sanitizeEvent';

/**
 * The native SDK serves as the transport, which queues events on disk while the phone is offline.
 * Events and breadcrumbs of its own would bypass `beforeSend`, so their sources are disabled.
 */
const NATIVE_OPTIONS: Sentry.ReactNativeOptions = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  sendClientReports: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  // At opt-out, close without waiting for the queue to be sent.
  shutdownTimeout: 0,
};

/** Resolves once the native SDK accepts events. */
export function startSentry(dsn: string, hasConsent: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    Sentry.init({
      ...NATIVE_OPTIONS,
      dsn,
      // The defaults record console output, request URLs and native module calls.
      defaultIntegrations: false,
      integrations: [
        // Hermes tracks unhandled rejections itself, so Promise needs no polyfill.
        Sentry.reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
        Sentry.dedupeIntegration(),
        Sentry.nativeReleaseIntegration(),
        Sentry.deviceContextIntegration(),
        Sentry.createReactNativeRewriteFrames(),
      ],
      beforeSend: (event, hint) =>
        hasConsent() ? sanitizeEvent(event, hint.originalException) : null,
      onReady: () => resolve(),
    });
  });
}

export async function stopSentry(): Promise<void> {
  // The scope outlives the client, so its breadcrumbs would reappear after the next opt-in.
  Sentry.getIsolationScope().clearBreadcrumbs();
  await Sentry.close();
}
