// This defines the native module, so it must be evaluated before the library is.
import './blePlxRegistration';

import { createBleTransport } from '@/native/ble/bleTransport';

import { installBlePlxDouble } from './blePlxDouble';
import { createTestSimulator } from './simulatorClient';

/** The real adapter and the library's JavaScript, over the native double and a simulator. */
export function createBleFixture(options: { mtu?: number } = {}) {
  const simulator = createTestSimulator();
  return { ...installBlePlxDouble(simulator, options), simulator, transport: createBleTransport() };
}
