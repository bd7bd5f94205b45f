import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { ConnectionOptions, State } from 'react-native-ble-plx';

import { SERVICE_UUID } from '@/domain/protocol/gatt';
import type { Simulator } from '@dev/simulator/simulator';
import { waitForAdvertising } from '@dev/simulator/waitForAdvertising';

import {
  createNativeError,
  emitNativeEvent,
  NATIVE_EVENTS,
  type NativeErrorName,
} from './blePlxBridge';
import { type NativeGatt, openNativeGatt } from './blePlxGatt';

/**
 * Makes `NativeModules.BlePlx` a double that is connected to `simulator`. Its methods are mocks,
 * so a test can inspect a call or make one fail. Requires blePlxRegistration.ts.
 */
export function installBlePlxDouble(simulator: Simulator, { mtu = 23 } = {}) {
  const { id, name, rssiDbm } = simulator;
  let state: keyof typeof State = 'PoweredOn';
  let gatt: NativeGatt | null = null;
  let failAttempt: ((errorName: NativeErrorName) => void) | null = null;

  function emitDisconnection(): void {
    emitNativeEvent('DisconnectionEvent', [null, { id }]);
  }

  function getGatt(): NativeGatt {
    if (!gatt) throw createNativeError('deviceNotConnected', id);
    return gatt;
  }

  function connectToDevice(_: string, { timeout }: ConnectionOptions) {
    if (gatt || failAttempt) return Promise.reject(createNativeError('deviceAlreadyConnected', id));
    return new Promise((resolve, reject) => {
      const timeoutError = Platform.OS === 'android' ? 'operationCancelled' : 'operationTimedOut';
      const timer = timeout && setTimeout(() => failAttempt?.(timeoutError), timeout);
      const stopWaiting = waitForAdvertising(simulator, () => {
        endAttempt();
        gatt = openNativeGatt(simulator, mtu, () => {
          gatt = null;
          emitDisconnection();
        });
        resolve({ id });
      });

      function endAttempt(): void {
        failAttempt = null;
        clearTimeout(timer);
        stopWaiting();
      }

      failAttempt = (errorName) => {
        endAttempt();
        reject(createNativeError(errorName, id));
        emitDisconnection();
      };
    });
  }

  async function cancelDeviceConnection() {
    if (failAttempt) {
      failAttempt('operationCancelled');
      if (Platform.OS === 'ios') throw createNativeError('operationCancelled', id);
    } else {
      getGatt().close();
    }
    return { id };
  }

  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: jest.fn(async () => state),
    startDeviceScan: jest.fn(async () => {
      if (!simulator.isAdvertising()) return;
      emitNativeEvent('ScanEvent', [null, { id, name: null, localName: name, rssi: rssiDbm }]);
    }),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn(connectToDevice),
    cancelDeviceConnection: jest.fn(cancelDeviceConnection),
    isDeviceConnected: jest.fn(async () => gatt !== null),
    requestMTUForDevice: jest.fn(async () => getGatt().requestMtu()),
    requestConnectionPriorityForDevice: jest.fn(async () => ({ id })),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () =>
      getGatt().discoverServices(),
    ),
    servicesForDevice: jest.fn(async () => [{ uuid: SERVICE_UUID }]),
    writeCharacteristicForDevice: jest.fn(
      async (_: string, serviceUuid: string, uuid: string, value: string) =>
        getGatt().writeValue(serviceUuid, uuid, value),
    ),
    monitorCharacteristicForDevice: jest.fn(
      async (_: string, serviceUuid: string, uuid: string, transactionId: string) =>
        getGatt().startMonitor(serviceUuid, uuid, transactionId),
    ),
    cancelTransaction: jest.fn((transactionId: string) =>
      gatt?.endMonitor(transactionId, 'operationCancelled'),
    ),
  };

  // BleManager is a singleton, so the listeners of an earlier test would receive these events.
  for (const eventName of Object.values(NATIVE_EVENTS)) {
    DeviceEventEmitter.removeAllListeners(eventName);
  }
  Object.assign(NativeModules.BlePlx, NATIVE_EVENTS, nativeModule);

  return {
    nativeModule,
    emitDisconnection,
    setState(newState: keyof typeof State) {
      state = newState;
      emitNativeEvent('StateChangeEvent', newState);
    },
    failScan(errorName: NativeErrorName) {
      emitNativeEvent('ScanEvent', [createNativeError(errorName, id).message, null]);
    },
    failNextConnect(errorName: NativeErrorName, androidErrorCode?: number) {
      nativeModule.connectToDevice.mockImplementationOnce(async () => {
        emitDisconnection();
        throw createNativeError(errorName, id, androidErrorCode);
      });
    },
  };
}
