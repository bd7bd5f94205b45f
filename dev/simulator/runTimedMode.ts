import {
  calculateDailyPeriodS,
  calculateNextDailyShotDelayMs,
  type DailyTimerParams,
} from '@/domain/modes/dailyTimer';
import type { ModeConfig } from '@/domain/modes/modes';
import { planSession, type SessionPlan } from '@/domain/modes/sessionPlan';
import { convertToMs } from '@/domain/time';

import type { DeviceSession } from './deviceSession';

function runPlan(session: DeviceSession, plan: SessionPlan): void {
  function scheduleShot(shotIndex: number): void {
    const isLastShot = shotIndex === plan.shotCount - 1;
    const onExposureEnd = isLastShot ? session.finish : () => scheduleShot(shotIndex + 1);
    session.scheduleShot(plan.getShot(shotIndex), onExposureEnd);
  }
  scheduleShot(0);
}

function runDailyTimer(
  session: DeviceSession,
  params: DailyTimerParams,
  wallClockMs: number,
): void {
  const exposureMs = params.kind === 'video' ? convertToMs(calculateDailyPeriodS(params)) : 0;

  function scheduleShot(earliestMs: number): void {
    const startMs = earliestMs + calculateNextDailyShotDelayMs(params, wallClockMs + earliestMs);
    session.scheduleShot({ startMs, exposureMs }, () => scheduleShot(startMs + 1));
  }
  scheduleShot(0);
}

/** Runs a mode that reads no sensor. `wallClockMs` is the device's wall clock at the start. */
export function runTimedMode(
  session: DeviceSession,
  config: ModeConfig,
  wallClockMs: number,
): void {
  const plan = planSession(config);
  if (plan) {
    runPlan(session, plan);
  } else if (config.mode === 'dailyTimer') {
    runDailyTimer(session, config.params, wallClockMs);
  } else if (config.mode === 'lock') {
    session.scheduleShot({ startMs: 0, exposureMs: Infinity });
  } else if (config.mode === 'focus') {
    session.clock.scheduleAt(0, () => {
      session.enterRunning();
      session.holdHalfPress();
    });
  }
}
