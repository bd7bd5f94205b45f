import {
  type Correction,
  createParamsCorrection,
  type PlanCheckInput,
  type PlanWarning,
} from './planWarning';
import { formatDuration } from '../format/formatDuration';
import { formatExposure } from '../format/formatExposure';
import { EXPOSURE_STEPS } from '../forms/quantitySteps';
import { calculateHdrExposures, type HdrParams } from '../modes/hdr';
import type { ModeConfig } from '../modes/modes';
import type { TimelapseParams } from '../modes/timelapse';

function calculateShortestHdrExposureS(params: HdrParams): number {
  return Math.min(...calculateHdrExposures(params));
}

/** Returns null if the camera times the exposures. */
function findShortestBulbExposureS({ mode, params }: ModeConfig): number | null {
  switch (mode) {
    case 'bulb':
    case 'startrail':
      return params.exposureS;
    case 'hdr':
      return calculateShortestHdrExposureS(params);
    case 'timelapse':
      return params.bulbRamp && Math.min(params.bulbRamp.startExpS, params.bulbRamp.endExpS);
    default:
      return null;
  }
}

/** A correction uses a camera's marked speeds, because the form shows those without rounding. */
function findExposureStepS(isLongEnough: (exposureS: number) => boolean): number {
  return Math.min(...EXPOSURE_STEPS.filter(isLongEnough));
}

/** Lengthens the bracket or, if its longest frame would then be out of range, narrows it. */
function correctHdr(config: ModeConfig, params: HdrParams, limitS: number): Correction | null {
  const centerExpS = findExposureStepS(
    (stepS) => calculateShortestHdrExposureS({ ...params, centerExpS: stepS }) >= limitS,
  );
  const shortFrameCount = calculateHdrExposures(params).filter(
    (exposureS) => exposureS < limitS,
  ).length;
  const frames = params.frames - 2 * shortFrameCount;
  return (
    createParamsCorrection(config, `Set center to ${formatExposure(centerExpS)}`, { centerExpS }) ??
    createParamsCorrection(config, `Use ${frames} frames`, { frames })
  );
}

/** Raises the short end of the ramp, and the interval too if that exposure would not fit in it. */
function correctRamp(
  config: ModeConfig,
  params: TimelapseParams,
  limitS: number,
): Correction | null {
  if (params.bulbRamp === null) return null;
  const { startExpS, endExpS } = params.bulbRamp;
  const shortestS = findExposureStepS((stepS) => stepS >= limitS);
  const bulbRamp = {
    startExpS: Math.max(startExpS, shortestS),
    endExpS: Math.max(endExpS, shortestS),
  };
  const label = `Lengthen to ${formatExposure(shortestS)}`;
  const intervalS = Math.ceil(shortestS) + 1;
  return (
    createParamsCorrection(config, label, { bulbRamp }) ??
    createParamsCorrection(config, `${label}, every ${formatDuration(intervalS)}`, {
      bulbRamp,
      intervalS,
    })
  );
}

function correctExposures(config: ModeConfig, limitS: number): Correction | null {
  if (config.mode === 'hdr') return correctHdr(config, config.params, limitS);
  if (config.mode === 'timelapse') return correctRamp(config, config.params, limitS);
  // A star trail takes whole seconds.
  const exposureS =
    config.mode === 'startrail' ? Math.ceil(limitS) : findExposureStepS((stepS) => stepS >= limitS);
  return createParamsCorrection(config, `Set exposure to ${formatExposure(exposureS)}`, {
    exposureS,
  });
}

export function checkBulbLimit({ config, profile }: PlanCheckInput): PlanWarning | null {
  const limitS = profile.minBulbExposureS;
  const shortestS = findShortestBulbExposureS(config);
  if (shortestS === null || shortestS >= limitS) return null;
  return {
    code: 'bulbTooShort',
    title: `${formatExposure(shortestS)} is too short for Bulb`,
    message: `Your camera’s shortest bulb exposure is ${formatExposure(limitS)}. Shorter frames will be too bright or missing.`,
    correction: correctExposures(config, limitS),
  };
}
