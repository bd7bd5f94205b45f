import type { CameraProfile } from '../cameraProfile';
import type { OutputMethod } from '../device';
import { type ModeConfig, modeConfigSchema } from '../modes/modes';

export interface PlanCheckInput {
  config: ModeConfig;
  profile: CameraProfile;
  /** Null without a connected device, or if the device does not report it. */
  outputMethod: OutputMethod | null;
}

export interface Correction {
  label: string;
  changes: Partial<PlanCheckInput>;
}

export interface PlanWarning {
  /** Unique among the warnings of one plan. */
  code: 'bulbTooShort' | 'cameraTooSlow' | 'noiseReduction' | 'recordingTooLong' | 'infraredDelay';
  title: string;
  message: string;
  correction: Correction | null;
}

/** Returns null if `params` would make `config` invalid. */
export function createParamsCorrection(
  config: ModeConfig,
  label: string,
  params: object,
): Correction | null {
  const result = modeConfigSchema.safeParse({ ...config, params: { ...config.params, ...params } });
  return result.success ? { label, changes: { config: result.data } } : null;
}
