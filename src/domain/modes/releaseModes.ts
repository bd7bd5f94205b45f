import { z } from 'zod';

import { createQuantityField } from '../forms/fields';
import { SECONDS_PER_DAY } from '../time';
import { defineMode } from './defineMode';

const NO_PARAMS = { paramsSchema: z.object({}), defaultParams: {}, fields: [] };

const holdSchema = z.object({ durationMs: z.int().min(50).max(600_000) });
const bulbSchema = z.object({ exposureS: z.number().min(0.05).max(SECONDS_PER_DAY) });
const burstSchema = z.object({
  count: z.int().min(2).max(999),
  gapMs: z.int().min(50).max(60_000),
});
const timerSchema = z.object({ delayS: z.int().min(1).max(3600) });

/** The modes of the Shutter screen. */
export const RELEASE_MODES = {
  single: defineMode({
    mode: 'single',
    title: 'Single',
    summary: 'One shot with each press.',
    ...NO_PARAMS,
  }),
  focus: defineMode({
    mode: 'focus',
    title: 'Focus',
    summary: 'Half-presses the shutter button until you release it.',
    ...NO_PARAMS,
  }),
  hold: defineMode({
    mode: 'hold',
    title: 'Hold',
    summary: 'Holds the shutter button down for a set time.',
    paramsSchema: holdSchema,
    defaultParams: { durationMs: 1000 },
    fields: [createQuantityField(holdSchema, 'durationMs', 'Hold for', 'milliseconds')],
  }),
  lock: defineMode({
    mode: 'lock',
    title: 'Lock',
    summary: 'Press to open the shutter, and again to close it.',
    ...NO_PARAMS,
  }),
  bulb: defineMode({
    mode: 'bulb',
    title: 'Bulb',
    summary: 'One timed exposure, with the camera set to Bulb.',
    paramsSchema: bulbSchema,
    defaultParams: { exposureS: 30 },
    fields: [createQuantityField(bulbSchema, 'exposureS', 'Exposure', 'exposure')],
  }),
  burst: defineMode({
    mode: 'burst',
    title: 'Burst',
    summary: 'A quick series of shots.',
    paramsSchema: burstSchema,
    defaultParams: { count: 5, gapMs: 300 },
    fields: [
      createQuantityField(burstSchema, 'count', 'Shots', 'count'),
      createQuantityField(burstSchema, 'gapMs', 'Gap', 'milliseconds'),
    ],
  }),
  timer: defineMode({
    mode: 'timer',
    title: 'Timer',
    summary: 'One shot after a countdown.',
    paramsSchema: timerSchema,
    defaultParams: { delayS: 10 },
    fields: [createQuantityField(timerSchema, 'delayS', 'Countdown', 'seconds')],
  }),
};
