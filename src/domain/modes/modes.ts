import { z } from 'zod';

import type { OutputTarget } from './defineMode';
import { INTERVAL_MODES } from './intervalModes';
import { PHONE_MODES } from './phoneModes';
import { RELEASE_MODES } from './releaseModes';
import { SENSOR_MODES } from './sensorModes';

export const MODES = { ...RELEASE_MODES, ...INTERVAL_MODES, ...SENSOR_MODES, ...PHONE_MODES };

export type Mode = keyof typeof MODES;
export type ReleaseMode = keyof typeof RELEASE_MODES;
export type PhoneMode = keyof typeof PHONE_MODES;

// A discriminated union takes a non-empty tuple, so its first member is named.
const { single, ...otherModes } = MODES;

export const modeConfigSchema = z.discriminatedUnion('mode', [
  single.configSchema,
  ...Object.values(otherModes).map(({ configSchema }) => configSchema),
]);

export type ModeConfig = z.infer<typeof modeConfigSchema>;

export function isMode(name: string): name is Mode {
  return Object.hasOwn(MODES, name);
}

export function isReleaseMode(name: string): name is ReleaseMode {
  return Object.hasOwn(RELEASE_MODES, name);
}

export function isPhoneMode(name: string): name is PhoneMode {
  return Object.hasOwn(PHONE_MODES, name);
}

/** Returns the mode's defaults with `params` applied. Throws if the result is invalid. */
export function createConfig(
  mode: Mode,
  params: object = {},
  outputTarget: OutputTarget = 'shutter',
): ModeConfig {
  return modeConfigSchema.parse({
    mode,
    params: { ...MODES[mode].defaultParams, ...params },
    outputTarget,
  });
}

/** Every config has passed its schema, which fixes the order of its keys. */
export function areConfigsEqual(first: ModeConfig, second: ModeConfig | null): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
