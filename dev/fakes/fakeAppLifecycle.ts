import type { AppLifecycle } from '@/services/appLifecycle';
import { createEmitter } from '@/services/emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  return { onForegroundChange: changes.subscribe, setForeground: changes.emit };
}
