import { AppState, Platform } from 'react-native';
import { type BleManager, State } from 'react-native-ble-plx';

import type { Unsubscribe } from '@/services/emitter';
import type { BluetoothState } from '@/services/link/bleTransport';
import { LinkError } from '@/services/link/linkError';

import type { CancellationScope } from './cancellationScope';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  // Android reports Resetting while Bluetooth turns on or off.
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

/** Reports the current state, then each change. */
export function observeBluetoothState(
  manager: BleManager,
  listener: (state: BluetoothState) => void,
): Unsubscribe {
  let lastState: State | null = null;

  function handleState(state: State): void {
    if (state === lastState) return;
    lastState = state;
    listener(BLUETOOTH_STATES[state]);
  }

  const emitsCurrentState = true;
  let stateChanges = manager.onStateChange(handleState, emitsCurrentState);

  function renewSubscription(): void {
    stateChanges.remove();
    stateChanges = manager.onStateChange(handleState, emitsCurrentState);
  }

  // Android 12+ can withhold the state broadcast until BLUETOOTH_CONNECT is granted, while reading
  // the state needs no permission. `focus` also follows Quick Settings; iOS has no such event.
  const focusChanges =
    Platform.OS === 'android' ? AppState.addEventListener('focus', renewSubscription) : null;

  return () => {
    stateChanges.remove();
    focusChanges?.remove();
  };
}

/**
 * Resolves once Bluetooth is on, and cancels `scope` if it is unavailable, now or later.
 * iOS starts in `unknown`, and stays in it while the permission prompt is open.
 */
export function requireBluetooth(manager: BleManager, scope: CancellationScope): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = observeBluetoothState(manager, (state) => {
      if (state === 'on') {
        resolve();
      } else if (state !== 'unknown') {
        const code = state === 'unauthorized' ? 'permissionDenied' : 'bluetoothOff';
        scope.cancel(new LinkError(code, `Bluetooth is unavailable: state=${state}`));
      }
    });
    scope.onCancel(unsubscribe);
    scope.onCancel(reject);
  });
}
