import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { LinkError } from '@/services/link/linkError';

/** The lifetime of one scan or connection. */
export interface CancellationScope {
  /** Only the first call has an effect. */
  cancel: (reason: LinkError) => void;
  /** Calls `listener` immediately if the scope is already cancelled. */
  onCancel: (listener: (reason: LinkError) => void) => Unsubscribe;
  throwIfCancelled: () => void;
  /**
   * Starts `operation` synchronously unless the scope is cancelled. A cancellation rejects the
   * result with its reason, without waiting for the native promise.
   */
  runOperation: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function createCancellationScope(): CancellationScope {
  const cancellations = createEmitter<LinkError>();
  let cancelReason: LinkError | null = null;

  function onCancel(listener: (reason: LinkError) => void): Unsubscribe {
    if (!cancelReason) return cancellations.subscribe(listener);
    listener(cancelReason);
    return () => {};
  }

  return {
    cancel(reason) {
      if (cancelReason) return;
      cancelReason = reason;
      cancellations.emit(reason);
    },
    onCancel,
    throwIfCancelled() {
      if (cancelReason) throw cancelReason;
    },
    runOperation: (operation) =>
      new Promise((resolve, reject) => {
        const unsubscribe = onCancel(reject);
        if (!cancelReason) void operation().then(resolve, reject).finally(unsubscribe);
      }),
  };
}
