import {
  BleAndroidErrorCode,
  BleError,
  type BleManager,
  type ConnectionOptions,
} from 'react-native-ble-plx';

import type { CancellationScope } from './cancellationScope';

const CONNECT_TIMEOUT_MS = 10_000;
const GATT_ERROR_RETRY_COUNT = 2;
const GATT_ERROR_RETRY_DELAY_MS = 500;

/**
 * On Android `connectToDevice` awaits up to two native calls before it starts the attempt, and a
 * cancellation that precedes the attempt has no effect.
 */
const MAX_CANCEL_COUNT = 3;

export interface ConnectionAttempt {
  /** Has a timeout, and retries after GATT status 133. */
  connectDirectly: () => Promise<void>;
  /** The system completes this whenever the device is in range, without a JS timer. */
  waitForDevice: () => Promise<void>;
  /** Cancels the attempt or closes its connection. Never rejects. */
  disconnect: () => Promise<void>;
}

/** Status 133 is Android's generic failure, which is often transient. */
function isGattError(error: unknown): boolean {
  return error instanceof BleError && error.androidErrorCode === BleAndroidErrorCode.Error;
}

function waitBeforeRetry(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, GATT_ERROR_RETRY_DELAY_MS));
}

export function createConnectionAttempt(
  manager: BleManager,
  scope: CancellationScope,
  deviceId: string,
): ConnectionAttempt {
  let phase: 'notStarted' | 'pending' | 'settled' = 'notStarted';

  function connectOnce(options: ConnectionOptions): Promise<void> {
    return scope.runOperation(async () => {
      phase = 'pending';
      try {
        await manager.connectToDevice(deviceId, options);
      } finally {
        phase = 'settled';
      }
    });
  }

  async function connectWithRetries(retryCount: number): Promise<void> {
    try {
      await connectOnce({ timeout: CONNECT_TIMEOUT_MS });
    } catch (error) {
      if (retryCount === 0 || !isGattError(error)) throw error;
      await scope.runOperation(waitBeforeRetry);
      await connectWithRetries(retryCount - 1);
    }
  }

  return {
    connectDirectly: () => connectWithRetries(GATT_ERROR_RETRY_COUNT),
    // `autoConnect` is for Android; iOS waits indefinitely when there is no `timeout`.
    waitForDevice: () => connectOnce({ autoConnect: true }),
    async disconnect() {
      if (phase === 'notStarted') return;
      for (let cancelCount = 0; cancelCount < MAX_CANCEL_COUNT; cancelCount++) {
        // This rejects when there is no connection, and on iOS even if it cancels an attempt.
        await manager.cancelDeviceConnection(deviceId).catch(() => {});
        if (phase === 'settled') return;
      }
    },
  };
}
