import type { BleTransport } from '@/services/link/bleTransport';

import { createPacketRecorder } from './simulatorClient';

/** Longer than any connection, write or scan result takes when nothing fails. */
const SETTLE_MS = 100;

export function settleTransport(): Promise<void> {
  return jest.advanceTimersByTimeAsync(SETTLE_MS);
}

/** Starts an attempt without advancing the fake timers. */
export function startConnect(
  transport: BleTransport,
  deviceId: string,
  { waitsForDevice = false } = {},
) {
  const controller = new AbortController();
  const recorder = createPacketRecorder();
  const onFailure = jest.fn();
  const result = transport.connect(
    deviceId,
    { waitsForDevice, signal: controller.signal },
    recorder,
  );
  result.catch(onFailure);
  return { ...recorder, result, onFailure, abort: () => controller.abort() };
}

export async function openConnection(transport: BleTransport, deviceId: string) {
  const attempt = startConnect(transport, deviceId);
  await settleTransport();
  return { ...attempt, connection: await attempt.result };
}

export async function startScan(transport: BleTransport) {
  const listener = { onDevice: jest.fn(), onError: jest.fn() };
  const stopScan = transport.scan(listener);
  await settleTransport();
  return { ...listener, stopScan };
}

/** Returns the outcome of `promise` after the fake timers have advanced. */
export async function settlePromise<Result>(promise: Promise<Result>): Promise<Result> {
  await Promise.allSettled([promise, settleTransport()]);
  return promise;
}
