import { formatTimespan } from '../format/formatDuration';
import { formatDecimal } from '../format/formatNumber';
import { formatDateTime } from '../format/formatTime';
import {
  calculateDailyPeriodS,
  countDailyShots,
  type DailyTimerParams,
  findNextDailyShotTime,
} from '../modes/dailyTimer';
import type { ModeConfig } from '../modes/modes';
import { planSession } from '../modes/sessionPlan';
import type { Settings } from '../settings';
import { convertToMs } from '../time';
import { calculateStarArcDegrees } from './starArc';

/** Memory cards are sold in decimal units. */
const MB_PER_GB = 1000;

interface PlanStat {
  label: string;
  value: string;
}

function formatCardSpace(shotCount: number, { cameraProfile }: Settings): string {
  const sizeMb = Math.round(shotCount * cameraProfile.fileSizeMb);
  return sizeMb < MB_PER_GB ? `${sizeMb} MB` : `${formatDecimal(sizeMb / MB_PER_GB, 1)} GB`;
}

function formatClipLength(shotCount: number, { clipFps }: Settings): string {
  return formatTimespan(convertToMs(shotCount / clipFps));
}

function listDailyStats(params: DailyTimerParams, settings: Settings, nowMs: number): PlanStat[] {
  const nextShot = {
    label: 'Next shot',
    value: formatDateTime(findNextDailyShotTime(params, nowMs), nowMs),
  };
  if (params.kind === 'video') {
    const periodMs = convertToMs(calculateDailyPeriodS(params));
    return [{ label: 'Video a day', value: formatTimespan(periodMs) }, nextShot];
  }
  const shotCount = countDailyShots(params);
  return [
    { label: 'Shots a day', value: `${shotCount}` },
    nextShot,
    { label: 'Card space a day', value: formatCardSpace(shotCount, settings) },
    { label: 'Clip a day', value: formatClipLength(shotCount, settings) },
  ];
}

/** The figures that the user sees before Start. */
export function listPlanStats(config: ModeConfig, settings: Settings, nowMs: number): PlanStat[] {
  if (config.mode === 'dailyTimer') return listDailyStats(config.params, settings, nowMs);
  const plan = planSession(config);
  if (plan === null) return [];

  const { shotCount, durationMs } = plan;
  const timing = [
    { label: 'Total', value: formatTimespan(durationMs) },
    { label: 'Ends at', value: formatDateTime(nowMs + durationMs, nowMs) },
  ];
  const cardSpace = { label: 'Card space', value: formatCardSpace(shotCount, settings) };
  switch (config.mode) {
    case 'timelapse': {
      const label = `Clip at ${settings.clipFps} fps`;
      return [...timing, cardSpace, { label, value: formatClipLength(shotCount, settings) }];
    }
    case 'hdr':
      return [...timing, cardSpace];
    case 'startrail': {
      const value = `${formatDecimal(calculateStarArcDegrees(durationMs), 1)}°`;
      return [...timing, cardSpace, { label: 'Trail arc', value }];
    }
    case 'video':
      return [...timing, { label: 'Segments', value: `${shotCount}` }];
    default:
      return timing;
  }
}
