import type { Session } from './session';
import { LONG_SESSION_MS } from './sessionTiming';
import { planSession } from '../modes/sessionPlan';

/** A session that is planned to be long, or has been running for long, asks before it stops. */
export function needsStopConfirmation({ config, startedAt }: Session, nowMs: number): boolean {
  // Stop is how these two are meant to end, and a dialog would lengthen the exposure.
  if (config.mode === 'lock' || config.mode === 'focus') return false;
  if (config.mode === 'dailyTimer') return true;
  return (planSession(config)?.durationMs ?? nowMs - startedAt) >= LONG_SESSION_MS;
}
