import type { Session } from './session';
import { LONG_SESSION_MS } from './sessionTiming';
import { planSession } from '../modes/sessionPlan';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Decides what a tap on Stop does. Stop appears where Start was, so it ignores the second half of
 * a double tap. A session that is planned to be long, or has been running for long, asks first.
 */
export function classifyStopTap(
  { config, startedAt }: Session,
  nowMs: number,
): 'ignore' | 'stop' | 'confirm' {
  // Stop is how these two are meant to end, and any delay would lengthen the exposure.
  if (config.mode === 'lock' || config.mode === 'focus') return 'stop';
  const elapsedMs = Math.abs(nowMs - startedAt);
  if (elapsedMs < DOUBLE_TAP_INTERVAL_MS) return 'ignore';
  if (config.mode === 'dailyTimer') return 'confirm';
  return (planSession(config)?.durationMs ?? elapsedMs) >= LONG_SESSION_MS ? 'confirm' : 'stop';
}
