import { formatTimespan } from '@/domain/format/formatDuration';
import { formatCount } from '@/domain/format/formatNumber';
import { MODES } from '@/domain/modes/modes';
import type { EndReason, Session, SessionOutcome } from '@/domain/sessions/session';
import { calculateTiming } from '@/domain/sessions/sessionTiming';

const STATE_LABELS: Record<Session['state'], string> = {
  armed: 'Armed',
  running: 'Running',
  paused: 'Paused',
  done: 'Done',
  stopped: 'Stopped',
  error: 'Error',
};

interface Outcome {
  title: string;
  /** What to do about it. An outcome that needs no explanation has none. */
  message?: string;
}

const END_OUTCOMES: Record<EndReason, Outcome> = {
  completed: { title: 'Completed' },
  stopped: { title: 'Stopped by you' },
  abandoned: {
    title: 'Ended without the trigger',
    message: 'It may have kept shooting. Switch it off, or connect to it and the app will stop it.',
  },
  startFailed: {
    title: 'The session didn’t start',
    message: 'Move closer to the trigger and try again.',
  },
  deviceError: {
    title: 'The trigger reported an error',
    message: 'Check its battery and cables, then try again.',
  },
  deviceRestarted: {
    title: 'The trigger restarted',
    message: 'This is the last count that it confirmed. Check its battery before you run again.',
  },
  replaced: {
    title: 'Another session took over the trigger',
    message: 'This is the last count that the trigger confirmed for yours.',
  },
  disconnected: {
    title: 'The trigger disconnected',
    message: 'Keep the phone near it and try again.',
  },
  interrupted: {
    title: 'Interrupted',
    message: 'This kind of session needs the app to stay open.',
  },
  sensorFailed: {
    title: 'The phone’s sensor stopped',
    message: 'Close other apps that may be using it, then try again.',
  },
  noReadings: {
    title: 'No readings from the sensor',
    message: 'Check the sensor and its cable, move closer to the trigger and try again.',
  },
  frameUnconfirmed: {
    title: 'The trigger didn’t confirm a frame',
    message: 'The sweep ended there, so that the frame numbers stay right. Keep the phone closer.',
  },
};

export function describeDeviceError(errorCode: string): Outcome {
  switch (errorCode) {
    case 'NO_VALVE':
      return {
        title: 'Connect the valve kit',
        message: 'Plug it into the trigger, then run again.',
      };
    case 'BUSY':
      return { title: 'The trigger was busy', message: 'Stop its other session, then try again.' };
    case 'INVALID_PARAMS':
      return { title: 'The trigger can’t use these settings', message: 'Edit them and try again.' };
    case 'LOW_BATTERY':
      return { title: 'The trigger’s battery is too low', message: 'Charge it, then try again.' };
    default:
      return {
        title: `The trigger reported “${errorCode}”`,
        message: 'If it happens again, switch the trigger off and on.',
      };
  }
}

/** Returns null while the session is active. */
export function describeOutcome({ endReason, errorCode }: SessionOutcome): Outcome | null {
  if (endReason === null) return null;
  const isFromDevice = endReason === 'startFailed' || endReason === 'deviceError';
  return isFromDevice && errorCode !== null
    ? describeDeviceError(errorCode)
    : END_OUTCOMES[endReason];
}

export function getSessionTitle({ kind, config }: Session): string {
  return kind === 'sweep' ? 'Droplet sweep' : MODES[config.mode].title;
}

export function getStateLabel({
  state,
  endReason,
  isStartConfirmed,
  isStopRequested,
}: Session): string {
  if (endReason === null && isStopRequested) return 'Stopping';
  return endReason === null && !isStartConfirmed ? 'Starting' : STATE_LABELS[state];
}

/** For clocks that tick once a second. */
export function formatWholeSeconds(durationMs: number): string {
  return formatTimespan(Math.round(durationMs / 1000) * 1000);
}

/** "412 / 720 · 25:35 left", or "3 shots · 4:12" without a planned end. */
export function describeProgress(session: Session, nowMs: number): string {
  const { shotsTaken, shotsPlanned } = session;
  const { elapsedMs, remainingMs } = calculateTiming(session, nowMs);
  const count =
    shotsPlanned === null ? formatCount(shotsTaken, 'shot') : `${shotsTaken} / ${shotsPlanned}`;
  const time =
    remainingMs === null
      ? formatWholeSeconds(elapsedMs)
      : `${formatWholeSeconds(remainingMs)} left`;
  return `${count} · ${time}`;
}
