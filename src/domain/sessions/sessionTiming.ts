import type { Session } from './session';
import type { ModeConfig } from '../modes/modes';
import { hasSensorReadings } from '../modes/sensorThreshold';
import { planSession } from '../modes/sessionPlan';

export const LONG_SESSION_MS = 5 * 60_000;

const EVENT_GRACE_MS = 2000;
const MIN_SILENCE_TIMEOUT_MS = 3000;
const MAX_SILENCE_TIMEOUT_MS = 30_000;

export interface SessionTiming {
  elapsedMs: number;
  /** Null once the session has ended, or if it has no planned end. */
  remainingMs: number | null;
}

/** Derived from timestamps and clamped to the plan, so that a clock change shows no nonsense. */
export function calculateTiming(session: Session, nowMs: number): SessionTiming {
  const elapsedMs = Math.max((session.endedAt ?? nowMs) - session.startedAt, 0);
  const plan = session.kind === 'device' ? planSession(session.config) : null;
  if (plan === null || session.endedAt !== null) return { elapsedMs, remainingMs: null };
  const lastShotMs = session.shotsTaken > 0 ? plan.getShot(session.shotsTaken - 1).startMs : 0;
  const clampedMs = Math.min(Math.max(elapsedMs, lastShotMs), plan.durationMs);
  return { elapsedMs: clampedMs, remainingMs: plan.durationMs - clampedMs };
}

/** A session that runs until it is stopped counts as long. */
export function isLongSession(config: ModeConfig): boolean {
  return (planSession(config)?.durationMs ?? Infinity) >= LONG_SESSION_MS;
}

/** Returns how long the device may stay silent before its next event counts as overdue. */
export function calculateSilenceTimeoutMs(session: Session, nowMs: number): number {
  if (session.state === 'paused') return MAX_SILENCE_TIMEOUT_MS;
  if (hasSensorReadings(session.config.mode)) return MIN_SILENCE_TIMEOUT_MS;
  const plan = planSession(session.config);
  if (plan === null) return MAX_SILENCE_TIMEOUT_MS;
  const nextEventMs =
    session.shotsTaken < plan.shotCount
      ? plan.getShot(session.shotsTaken).startMs
      : plan.durationMs;
  const timeoutMs = nextEventMs - calculateTiming(session, nowMs).elapsedMs + EVENT_GRACE_MS;
  return Math.min(Math.max(timeoutMs, MIN_SILENCE_TIMEOUT_MS), MAX_SILENCE_TIMEOUT_MS);
}
