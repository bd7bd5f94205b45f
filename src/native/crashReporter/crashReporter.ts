import * as Sentry from '@sentry/react-native';
import { Mutex } from 'async-mutex';

import type { CrashReporter, CrashTags } from '@/services/crashReporter';

import { startSentry, stopSentry } from './sentryClient';

/** Without `EXPO_PUBLIC_SENTRY_DSN` at build time, the reporter stays disabled. */
export function createCrashReporter(): CrashReporter {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  // Sentry drops events while its native SDK starts or closes, so every call waits its turn.
  const mutex = new Mutex();
  let tags: Partial<CrashTags> = {};
  let hasConsent = false;
  let isStarted = false;

  function enqueueOperation(operation: () => unknown): void {
    mutex.runExclusive(operation).catch(console.warn);
  }

  function enqueueWithConsent(operation: () => unknown): void {
    if (!hasConsent) return;
    enqueueOperation(() => {
      if (isStarted) operation();
    });
  }

  async function applyConsent(): Promise<void> {
    if (!dsn || isStarted === hasConsent) return;
    isStarted = hasConsent;
    await (hasConsent ? startSentry(dsn, () => hasConsent) : stopSentry());
  }

  function setTags(newTags: Partial<CrashTags>): void {
    tags = newTags;
    enqueueWithConsent(() => Sentry.setTags(newTags));
  }

  return {
    setEnabled(isEnabled) {
      hasConsent = isEnabled;
      enqueueOperation(applyConsent);
      setTags(tags);
    },
    setTags,
    addBreadcrumb(category, message) {
      enqueueWithConsent(() => Sentry.addBreadcrumb({ category, message }));
    },
    captureError(error) {
      enqueueWithConsent(() => Sentry.captureException(error));
    },
  };
}
