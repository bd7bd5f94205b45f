import { z } from 'zod';

import { sweepSchema } from '../droplet/sweep';
import { modeConfigSchema } from '../modes/modes';
import { deviceStateSchema, isActiveState } from '../protocol/events';

const endReasonSchema = z.enum([
  'completed',
  'stopped',
  'abandoned',
  'startFailed',
  'deviceError',
  'deviceRestarted',
  'replaced',
  'disconnected',
  'interrupted',
  'sensorFailed',
  'noReadings',
  'frameUnconfirmed',
]);

export const sessionSchema = z.object({
  id: z.string(),
  /** Null if the session fires the phone's camera. */
  deviceId: z.string().nullable(),
  /** A `device` session is one `start`. The app drives every other kind and owns its count. */
  kind: z.enum(['device', 'singleShots', 'phone', 'sweep', 'calibration']),
  config: modeConfigSchema,
  /** Present for a sweep, whose delays take the place of the one in `config`. */
  sweep: sweepSchema.optional(),
  state: deviceStateSchema.exclude(['idle']),
  startedAt: z.number(),
  /** When `shotsTaken` was last known to be right. */
  confirmedAt: z.number(),
  endedAt: z.number().nullable(),
  shotsTaken: z.int().nonnegative(),
  shotsPlanned: z.int().nullable(),
  endReason: endReasonSchema.nullable(),
  /** The last `error` code that the device sent during the session. */
  errorCode: z.string().nullable(),
  isStartConfirmed: z.boolean(),
  isStopRequested: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;
export type SessionOutcome = Pick<Session, 'endReason' | 'errorCode'>;
export type EndState = 'done' | 'stopped' | 'error';

export function isSessionActive(session: Session): boolean {
  return isActiveState(session.state);
}

export function getEndState(endReason: EndReason): EndState {
  if (endReason === 'completed') return 'done';
  return endReason === 'stopped' || endReason === 'abandoned' ? 'stopped' : 'error';
}

export const END_REASON_BY_DEVICE_STATE: Record<EndState, EndReason> = {
  done: 'completed',
  stopped: 'stopped',
  error: 'deviceError',
};
