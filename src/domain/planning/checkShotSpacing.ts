import { calculateBusyMs, type CameraProfile } from '../cameraProfile';
import { formatDuration } from '../format/formatDuration';
import { countDailyShots } from '../modes/dailyTimer';
import type { ModeConfig } from '../modes/modes';
import { HDR_GAP_MS } from '../modes/sessionPlan';
import type { TimelapseParams } from '../modes/timelapse';
import { convertToMs } from '../time';
import {
  type Correction,
  createParamsCorrection,
  type PlanCheckInput,
  type PlanWarning,
} from './planWarning';

function createWarning(message: string, correction: Correction | null): PlanWarning {
  return { code: 'cameraTooSlow', title: 'Your camera can’t keep up', message, correction };
}

function describeRecovery({ recoveryS }: CameraProfile): string {
  return `It needs ${formatDuration(recoveryS)} between shots, so some will be missed.`;
}

function correctInterval(config: ModeConfig, intervalS: number): Correction | null {
  return createParamsCorrection(config, `Set interval to ${formatDuration(intervalS)}`, {
    intervalS,
  });
}

/** Without a ramp the camera times the exposure, which is unknown here and counts as 0. */
function checkTimelapseInterval(
  config: ModeConfig,
  { intervalS, shots, bulbRamp }: TimelapseParams,
  profile: CameraProfile,
): PlanWarning | null {
  const longestS = bulbRamp ? Math.max(bulbRamp.startExpS, bulbRamp.endExpS) : 0;
  const requiredMs = convertToMs(longestS) + calculateBusyMs(profile, longestS);
  if (shots === 1 || convertToMs(intervalS) >= requiredMs) return null;

  const processing = profile.hasNoiseReduction
    ? 'expose, reduce noise and save'
    : 'expose and save';
  const message = bulbRamp
    ? `It needs ${formatDuration(requiredMs / 1000)} to ${processing} the longest frame, so shots will be missed.`
    : describeRecovery(profile);
  // Rounded up to 0.1 s.
  return createWarning(message, correctInterval(config, Math.ceil(requiredMs / 100) / 10));
}

/** Warns of an interval or gap that the camera cannot keep. */
export function checkShotSpacing({ config, profile }: PlanCheckInput): PlanWarning | null {
  const { mode, params } = config;
  const recoveryMs = convertToMs(profile.recoveryS);
  const wholeRecoveryS = Math.ceil(recoveryMs / 1000);
  const message = describeRecovery(profile);

  switch (mode) {
    case 'timelapse':
      return checkTimelapseInterval(config, params, profile);
    case 'dailyTimer':
      if (countDailyShots(params) === 1 || params.intervalS >= wholeRecoveryS) return null;
      return createWarning(message, correctInterval(config, wholeRecoveryS));
    case 'startrail': {
      if (params.frames === 1 || params.gapS >= wholeRecoveryS) return null;
      const label = `Set gap to ${formatDuration(wholeRecoveryS)}`;
      return createWarning(
        message,
        createParamsCorrection(config, label, { gapS: wholeRecoveryS }),
      );
    }
    case 'burst': {
      if (params.gapMs >= recoveryMs) return null;
      const label = `Set gap to ${recoveryMs} ms`;
      return createWarning(message, createParamsCorrection(config, label, { gapMs: recoveryMs }));
    }
    case 'hdr':
      if (HDR_GAP_MS >= recoveryMs) return null;
      return createWarning(
        `${message} HDR frames are always ${formatDuration(HDR_GAP_MS / 1000)} apart.`,
        null,
      );
    default:
      return null;
  }
}
