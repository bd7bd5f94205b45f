import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/appLifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {
    onForegroundChange(listener) {
      let wasForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is `inactive` under a system prompt, Control Center or the app switcher.
        if (state !== 'active' && state !== 'background') return;
        const isForeground = state === 'active';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
