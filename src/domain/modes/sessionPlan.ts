import { convertToMs } from '../time';
import { calculateHdrExposures, type HdrParams } from './hdr';
import type { ModeConfig } from './modes';
import { calculateRampExposureS } from './timelapse';

export const HDR_GAP_MS = 1000;

export interface PlannedShot {
  /** Counted from the start of the session. */
  startMs: number;
  /** How long the device holds the shutter; 0 for a pulse, where the camera times the exposure. */
  exposureMs: number;
}

/** Shots are computed on demand, so a plan of any length takes constant time and memory. */
export interface SessionPlan {
  shotCount: number;
  /** From the start of the session to the end of the last exposure. */
  durationMs: number;
  getShot: (shotIndex: number) => PlannedShot;
}

function createPlan(shotCount: number, getShot: SessionPlan['getShot']): SessionPlan {
  const lastShot = getShot(shotCount - 1);
  return { shotCount, durationMs: lastShot.startMs + lastShot.exposureMs, getShot };
}

function planOneShot(startMs: number, exposureMs: number): SessionPlan {
  return createPlan(1, () => ({ startMs, exposureMs }));
}

function planHdr(params: HdrParams): SessionPlan {
  const exposuresMs = calculateHdrExposures(params).map(convertToMs);
  return createPlan(params.frames, (shotIndex) => ({
    startMs: exposuresMs
      .slice(0, shotIndex)
      .reduce((sumMs, exposureMs) => sumMs + exposureMs + HDR_GAP_MS, 0),
    exposureMs: exposuresMs[shotIndex] ?? 0,
  }));
}

/** Returns null for a mode that runs until it is stopped. */
export function planSession({ mode, params }: ModeConfig): SessionPlan | null {
  switch (mode) {
    case 'single':
      return planOneShot(0, 0);
    case 'hold':
      return planOneShot(0, params.durationMs);
    case 'bulb':
      return planOneShot(0, convertToMs(params.exposureS));
    case 'timer':
      return planOneShot(convertToMs(params.delayS), 0);
    case 'droplet':
      return planOneShot(params.triggerDelayMs, 0);
    case 'burst':
      return createPlan(params.count, (shotIndex) => ({
        startMs: shotIndex * params.gapMs,
        exposureMs: 0,
      }));
    case 'timelapse':
      return createPlan(params.shots, (shotIndex) => ({
        startMs: convertToMs(params.startDelayS) + shotIndex * convertToMs(params.intervalS),
        exposureMs: convertToMs(calculateRampExposureS(params, shotIndex)),
      }));
    case 'hdr':
      return planHdr(params);
    case 'startrail':
      return createPlan(params.frames, (shotIndex) => ({
        startMs: shotIndex * convertToMs(params.exposureS + params.gapS),
        exposureMs: convertToMs(params.exposureS),
      }));
    case 'video': {
      const totalMs = convertToMs(params.totalMin * 60);
      const segmentMs = convertToMs(params.segmentMin * 60);
      return createPlan(Math.ceil(totalMs / segmentMs), (shotIndex) => ({
        startMs: shotIndex * segmentMs,
        exposureMs: Math.min(segmentMs, totalMs - shotIndex * segmentMs),
      }));
    }
    case 'focus':
    case 'lock':
    case 'dailyTimer':
    case 'laser':
    case 'sound':
    case 'light':
    case 'lightning':
    case 'pir':
    case 'aux':
    case 'fusion':
    case 'phoneSound':
    case 'phoneShake':
    case 'phoneMotion':
    case 'phoneDistance':
    case 'phoneWakeWord':
    case 'phoneSmile':
      return null;
  }
}
