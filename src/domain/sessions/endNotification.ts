import type { Session } from './session';
import { formatCount } from '../format/formatNumber';
import { INTERVAL_MODES } from '../modes/intervalModes';
import { MODES } from '../modes/modes';
import { planSession } from '../modes/sessionPlan';

/** Lets a connected device report `done` first, so that the notification can state a fact. */
const CONFIRMATION_MARGIN_MS = 3000;

/** Someone who starts a shorter release or droplet shot is still looking at the phone. */
const MIN_NOTIFIED_RELEASE_MS = 60_000;

/** Returns when the end notification is due, or null if the session has none. */
export function getEndNotificationTime(
  session: Session,
  isEnabledInSettings: boolean,
): number | null {
  const { config } = session;
  const plan = session.kind === 'device' ? planSession(config) : null;
  const isEnabled = config.mode === 'timelapse' ? config.params.notifyEnd : isEnabledInSettings;
  if (plan === null || !isEnabled) return null;
  if (!(config.mode in INTERVAL_MODES) && plan.durationMs < MIN_NOTIFIED_RELEASE_MS) return null;
  return session.startedAt + plan.durationMs + CONFIRMATION_MARGIN_MS;
}

/** Worded as an expectation unless the device has confirmed the end. */
export function describeEndNotification(session: Session): { title: string; body: string } {
  const modeTitle = MODES[session.config.mode].title;
  if (session.state === 'done') {
    return {
      title: `${modeTitle} finished`,
      body: `${formatCount(session.shotsTaken, 'shot')} taken.`,
    };
  }
  return {
    title: `${modeTitle} should be finished`,
    body: `${formatCount(session.shotsPlanned ?? 0, 'shot')} planned. Open the app near the trigger to check.`,
  };
}
