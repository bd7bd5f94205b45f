import { z } from 'zod';

import { formatDuration } from '../format/formatDuration';
import { createQuantityField } from '../forms/fields';
import { convertToMs, SECONDS_PER_DAY } from '../time';
import { defineMode } from './defineMode';
import { exposureSchema } from './exposureSchema';

/** A ramp exposure must end more than this long before the next shot starts. */
const RAMP_MARGIN_MS = 500;

const bulbRampSchema = z.object({ startExpS: exposureSchema, endExpS: exposureSchema });

const timelapseSchema = z
  .object({
    startDelayS: z.int().min(0).max(SECONDS_PER_DAY),
    intervalS: z.number().min(0.2).max(SECONDS_PER_DAY),
    shots: z.int().min(1).max(99_999),
    bulbRamp: bulbRampSchema.nullable(),
    notifyEnd: z.boolean(),
  })
  .superRefine(({ intervalS, bulbRamp }, context) => {
    const limitMs = convertToMs(intervalS) - RAMP_MARGIN_MS;
    for (const [key, exposureS] of Object.entries(bulbRamp ?? {})) {
      if (convertToMs(exposureS) < limitMs) continue;
      const message =
        limitMs > 0
          ? `Must be shorter than ${formatDuration(limitMs / 1000)}, the interval less 0.5 s`
          : 'A bulb ramp needs an interval above 0.5 s';
      context.addIssue({ code: 'custom', path: ['bulbRamp', key], message });
    }
  });

export type TimelapseParams = z.infer<typeof timelapseSchema>;

/** Returns the bulb exposure of a shot, in equal EV steps. Without a ramp it is 0: one pulse. */
export function calculateRampExposureS(
  { bulbRamp, shots }: TimelapseParams,
  shotIndex: number,
): number {
  if (bulbRamp === null) return 0;
  const progress = shotIndex / Math.max(shots - 1, 1);
  return bulbRamp.startExpS * (bulbRamp.endExpS / bulbRamp.startExpS) ** progress;
}

export const TIMELAPSE_MODE = defineMode({
  mode: 'timelapse',
  title: 'Timelapse',
  summary: 'Shoots at a steady interval, to speed up time.',
  paramsSchema: timelapseSchema,
  defaultParams: { startDelayS: 0, intervalS: 5, shots: 300, bulbRamp: null, notifyEnd: true },
  fields: [
    createQuantityField(timelapseSchema, 'startDelayS', 'Start delay', 'seconds'),
    createQuantityField(timelapseSchema, 'intervalS', 'Interval', 'seconds'),
    createQuantityField(timelapseSchema, 'shots', 'Shots', 'count'),
    {
      kind: 'optionalGroup',
      key: 'bulbRamp',
      label: 'Bulb ramp',
      defaultValues: { startExpS: 0.1, endExpS: 4 },
      fields: [
        createQuantityField(bulbRampSchema, 'startExpS', 'First exposure', 'exposure'),
        createQuantityField(bulbRampSchema, 'endExpS', 'Last exposure', 'exposure'),
      ],
    },
    { kind: 'switch', key: 'notifyEnd', label: 'Notify when finished' },
  ],
});
