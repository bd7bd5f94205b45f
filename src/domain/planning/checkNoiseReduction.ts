import { calculateBusyMs, takesDarkFrame } from '../cameraProfile';
import type { PlanCheckInput, PlanWarning } from './planWarning';
import { formatExposure } from '../format/formatExposure';
import { planSession } from '../modes/sessionPlan';

/**
 * The correction is not a longer gap: that would turn star trails into dashes, and the gap of an
 * HDR bracket is fixed. A bulb ramp can take a longer interval, so checkShotSpacing covers it.
 */
export function checkNoiseReduction({ config, profile }: PlanCheckInput): PlanWarning | null {
  const plan = config.mode === 'startrail' || config.mode === 'hdr' ? planSession(config) : null;
  if (plan === null || plan.shotCount === 1) return null;

  // Exposures never shorten in these modes, so the last gap is the first to be overrun.
  const { startMs, exposureMs } = plan.getShot(plan.shotCount - 2);
  const gapMs = plan.getShot(plan.shotCount - 1).startMs - startMs - exposureMs;
  const exposureS = exposureMs / 1000;
  if (!takesDarkFrame(profile, exposureS) || gapMs >= calculateBusyMs(profile, exposureS))
    return null;

  return {
    code: 'noiseReduction',
    title: 'Frames will be missed',
    message: `After a ${formatExposure(exposureS)} frame, long-exposure noise reduction blocks your camera for as long again. Turn it off in the camera’s menu.`,
    correction: {
      label: 'I’ve turned it off',
      changes: { profile: { ...profile, hasNoiseReduction: false } },
    },
  };
}
