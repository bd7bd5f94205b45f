import { isPhoneMode, type ModeConfig, type PhoneMode } from './modes';

export type PhoneConfig = Extract<ModeConfig, { mode: PhoneMode }>;

export function isPhoneConfig(config: ModeConfig): config is PhoneConfig {
  return isPhoneMode(config.mode);
}

/** The phone's camera is the mode's sensor, its output or both. */
export function usesCamera({ mode, params }: PhoneConfig): boolean {
  return mode === 'phoneMotion' || mode === 'phoneSmile' || params.output === 'phoneCamera';
}

export function redirectToPhoneCamera<Config extends PhoneConfig>(config: Config): Config {
  return { ...config, params: { ...config.params, output: 'phoneCamera' } };
}
