import type { KeepAwake } from '@/services/keepAwake';

export interface FakeKeepAwake extends KeepAwake {
  isLocked(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<symbol>();
  return {
    acquireLock() {
      const lock = Symbol();
      locks.add(lock);
      return () => {
        locks.delete(lock);
      };
    },
    isLocked: () => locks.size > 0,
  };
}
