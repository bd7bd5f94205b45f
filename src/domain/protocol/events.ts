import { z } from 'zod';

import { outputMethodSchema } from '../device';

export const deviceStateSchema = z.enum([
  'idle',
  'armed',
  'running',
  'paused',
  'done',
  'stopped',
  'error',
]);

const infoEventSchema = z.object({
  ev: z.literal('info'),
  firmware: z.string(),
  outputMethod: outputMethodSchema,
  sessionId: z.string().nullable(),
  elapsedMs: z.number().nonnegative(),
});

const deviceEventSchema = z.discriminatedUnion('ev', [
  z.object({ ev: z.literal('shot'), n: z.int().nonnegative() }),
  z.object({ ev: z.literal('state'), s: deviceStateSchema }),
  z.object({ ev: z.literal('sensor'), v: z.number().min(0).max(100) }),
  z.object({ ev: z.literal('battery'), pct: z.int().min(0).max(100) }),
  z.object({ ev: z.literal('error'), code: z.string() }),
  infoEventSchema,
]);

const EVENT_NAMES: string[] = deviceEventSchema.options.map(({ shape }) => shape.ev.value);

const unknownEventSchema = z.object({
  ev: z.string().refine((name) => !EVENT_NAMES.includes(name)),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
export type ActiveState = 'armed' | 'running' | 'paused';
export type InfoEvent = z.infer<typeof infoEventSchema>;
export type DeviceEvent = z.infer<typeof deviceEventSchema>;

export function isActiveState(state: DeviceState): state is ActiveState {
  return state === 'armed' || state === 'running' || state === 'paused';
}

/** Returns 'unknown' for a well-formed event of a name that this version does not define. */
export function parseEvent(line: string): DeviceEvent | 'unknown' | 'malformed' {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return 'malformed';
  }
  const { data } = deviceEventSchema.safeParse(json);
  return data ?? (unknownEventSchema.safeParse(json).success ? 'unknown' : 'malformed');
}
