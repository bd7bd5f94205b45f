import { z } from 'zod';

import type { Field, Option } from '../forms/fields';

export const outputTargetSchema = z.enum(['shutter', 'flash']);

export type OutputTarget = z.infer<typeof outputTargetSchema>;

export const OUTPUT_TARGET_OPTIONS: Option<OutputTarget>[] = [
  { value: 'shutter', label: 'Shutter' },
  { value: 'flash', label: 'Flash' },
];

interface ModeDescription<Name extends string, Params> {
  mode: Name;
  title: string;
  /** One line that tells the photographer what the mode is for. */
  summary: string;
  paramsSchema: z.ZodType<Params>;
  defaultParams: NoInfer<Params>;
  fields: Field[];
  /** The mode can fire a flash instead of the shutter. */
  canFireFlash?: boolean;
}

interface ModeDefinition<Name extends string, Params> extends ModeDescription<Name, Params> {
  configSchema: z.ZodObject<{
    mode: z.ZodLiteral<Name>;
    params: z.ZodType<Params>;
    outputTarget: typeof outputTargetSchema;
  }>;
}

export function defineMode<Name extends string, Params>(
  description: ModeDescription<Name, Params>,
): ModeDefinition<Name, Params> {
  const configSchema = z.object({
    mode: z.literal(description.mode),
    params: description.paramsSchema,
    outputTarget: outputTargetSchema,
  });
  return { ...description, configSchema };
}
