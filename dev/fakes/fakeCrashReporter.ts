import type { CrashReporter, CrashTags } from '@/services/crashReporter';

interface Breadcrumb {
  category: string;
  message: string;
}

export interface FakeCrashReporter extends CrashReporter {
  isEnabled(): boolean;
  /** The tags that a report would carry: the last ones set, or null while disabled. */
  getTags(): CrashTags | null;
  getBreadcrumbs(): Breadcrumb[];
  getErrors(): unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const breadcrumbs: Breadcrumb[] = [];
  const errors: unknown[] = [];
  let tags: CrashTags | null = null;
  let isEnabled = false;

  return {
    setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
    },
    setTags(newTags) {
      tags = newTags;
    },
    addBreadcrumb(category, message) {
      if (isEnabled) breadcrumbs.push({ category, message });
    },
    captureError(error) {
      if (isEnabled) errors.push(error);
    },
    isEnabled: () => isEnabled,
    getTags: () => (isEnabled ? tags : null),
    getBreadcrumbs: () => [...breadcrumbs],
    getErrors: () => [...errors],
  };
}
