import type { Unsubscribe } from './emitter';

export interface AppLifecycle {
  /**
   * Reports moves between foreground and background. On iOS a system prompt over the app is
   * neither. On Android a permission prompt pauses the activity, so it counts as background.
   */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
