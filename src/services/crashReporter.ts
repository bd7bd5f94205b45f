export interface CrashTags {
  mode: string;
  firmware: string;
  connectionState: string;
}

/** Does nothing, and initializes nothing, unless it is enabled. No method throws. */
export interface CrashReporter {
  setEnabled(isEnabled: boolean): void;
  setTags(tags: CrashTags): void;
  addBreadcrumb(category: 'connection' | 'session', message: string): void;
  captureError(error: unknown): void;
}
