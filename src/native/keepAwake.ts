import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/keepAwake';

export function createKeepAwake(): KeepAwake {
  let lastLockId = 0;
  return {
    acquireLock() {
      // Native tags form a set without reference counts, so each lock needs its own.
      lastLockId += 1;
      const tag = `lock-${lastLockId}`;
      // On Android both calls reject without an activity, when there is no screen to keep on.
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => {
        deactivateKeepAwake(tag).catch(console.warn);
      };
    },
  };
}
