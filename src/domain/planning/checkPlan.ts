import { checkBulbLimit } from './checkBulbLimit';
import { checkNoiseReduction } from './checkNoiseReduction';
import { checkShotSpacing } from './checkShotSpacing';
import { createParamsCorrection, type PlanCheckInput, type PlanWarning } from './planWarning';
import { calculateDailyPeriodS } from '../modes/dailyTimer';
import type { Mode } from '../modes/modes';

/** Many cameras end a recording at 29 min 59 s. */
const MAX_RECORDING_MIN = 29;

const HIGH_SPEED_DEVICE_MODES: Mode[] = ['laser', 'sound', 'light', 'lightning', 'droplet'];

function checkRecordingLimit({ config }: PlanCheckInput): PlanWarning | null {
  const { mode, params } = config;
  const title = 'Many cameras stop before 30 minutes';
  if (mode === 'video' && Math.min(params.segmentMin, params.totalMin) > MAX_RECORDING_MIN) {
    return {
      code: 'recordingTooLong',
      title,
      message: 'If yours does, the rest of the segment is lost.',
      correction: createParamsCorrection(config, `Set segments to ${MAX_RECORDING_MIN} min`, {
        segmentMin: MAX_RECORDING_MIN,
      }),
    };
  }
  if (
    mode === 'dailyTimer' &&
    params.kind === 'video' &&
    calculateDailyPeriodS(params) > MAX_RECORDING_MIN * 60
  ) {
    return {
      code: 'recordingTooLong',
      title,
      message:
        'Each day’s video is one recording. If your camera has this limit, shorten the period.',
      correction: null,
    };
  }
  return null;
}

function checkInfraredDelay({ config, outputMethod }: PlanCheckInput): PlanWarning | null {
  const isHighSpeed =
    config.mode === 'phoneSound'
      ? config.params.output === 'trigger'
      : HIGH_SPEED_DEVICE_MODES.includes(config.mode);
  if (outputMethod !== 'ir' || !isHighSpeed) return null;
  return {
    code: 'infraredDelay',
    title: 'Infrared is too slow for this mode',
    message: 'The moment can be over before the camera responds. Connect the shutter cable.',
    correction: { label: 'Use the cable', changes: { outputMethod: 'cable' } },
  };
}

/** Lists what the camera may not follow. The profile is an estimate, so no warning blocks Start. */
export function checkPlan(input: PlanCheckInput): PlanWarning[] {
  return [
    checkBulbLimit(input),
    checkShotSpacing(input),
    checkNoiseReduction(input),
    checkRecordingLimit(input),
    checkInfraredDelay(input),
  ].filter((warning) => warning !== null);
}
