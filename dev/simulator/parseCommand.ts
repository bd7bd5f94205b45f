import { z } from 'zod';

import { irBrandSchema, outputMethodSchema } from '@/domain/device';
import { outputTargetSchema } from '@/domain/modes/defineMode';

const receivedCommandSchema = z.discriminatedUnion('op', [
  // The firmware validates `mode` and `params`, since it answers invalid ones with an error.
  z.object({
    op: z.literal('start'),
    mode: z.unknown().optional(),
    params: z.unknown().optional(),
  }),
  z.object({ op: z.literal(['stop', 'fire', 'status']) }),
  z.object({
    op: z.literal('configure'),
    sessionId: z.string(),
    outputMethod: outputMethodSchema,
    irBrand: irBrandSchema,
    outputTarget: outputTargetSchema,
    localTime: z.iso.datetime({ local: true }).refine((time) => !time.endsWith('Z')),
  }),
]);

export type ReceivedCommand = z.infer<typeof receivedCommandSchema>;

/** Returns null for a malformed line or an unknown command. */
export function parseCommand(line: string): ReceivedCommand | null {
  try {
    return receivedCommandSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}
