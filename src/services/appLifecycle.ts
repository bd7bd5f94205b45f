import type { Unsubscribe } from './emitter';

export interface AppLifecycle {
  /** Reports moves between foreground and background. A system prompt over the app is neither. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
