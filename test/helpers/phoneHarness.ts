import { createConfig, type PhoneMode } from '@/domain/modes/modes';
import { isPhoneConfig, type PhoneConfig } from '@/domain/modes/phoneConfig';
import { createEmitter } from '@/services/emitter';
import type { Sensor } from '@/services/sensor';
import { startPhoneSession } from '@/store/phone/phoneSession';
import type { FakeServices } from '@dev/createFakeServices';

import { advanceTime, launchConnectedStore, type StoreHarness } from './storeHarness';

/** Longer than any sensor's first sample and default arming delay together. */
export const ARMING_MS = 3500;

export function createPhoneConfig(mode: PhoneMode, params: object = {}): PhoneConfig {
  const config = createConfig(mode, params);
  if (!isPhoneConfig(config)) throw new Error(`mode=${mode} is not a phone mode`);
  return config;
}

/** Returns the session's ID without advancing the timers. */
export async function startPhoneMode({ store }: StoreHarness, mode: PhoneMode, params?: object) {
  const sessionId = await store.dispatch(startPhoneSession(createPhoneConfig(mode, params)));
  if (sessionId === null) throw new Error(`mode=${mode} did not start`);
  return sessionId;
}

/** Connects, starts `mode` and waits for its arming delay. */
export async function launchPhoneMode(mode: PhoneMode, params?: object) {
  const app = await launchConnectedStore();
  const sessionId = await startPhoneMode(app, mode, params);
  await advanceTime(ARMING_MS);
  return { app, sessionId };
}

export async function playClap({ services }: StoreHarness) {
  services.microphone.playClap();
  await advanceTime();
}

/** Stands in for the mounted preview that a capture requires. Photos are numbered from 1. */
export function stubPhotoCapture({ phoneCamera }: FakeServices) {
  let photoCount = 0;
  return jest
    .spyOn(phoneCamera, 'capturePhoto')
    .mockImplementation(async () => `file:///photo-${++photoCount}.jpg`);
}

/** Silences `sensor`, and returns a function that delivers one sample synchronously. */
export function stubSensor<Sample>(sensor: Sensor<Sample>): (sample: Sample) => void {
  const samples = createEmitter<Sample>();
  jest.spyOn(sensor, 'subscribe').mockImplementation(({ onSample }) => samples.subscribe(onSample));
  return samples.emit;
}
