import { z } from 'zod';

import { defineMode } from './defineMode';
import { DROPLET_MODE } from './droplet';
import { createQuantityField, createSliderField, type Field } from '../forms/fields';

const auxSchema = z.object({
  threshold: z.int().min(0).max(100),
  direction: z.enum(['high', 'low']),
});
const highSpeedSchema = z.object({
  threshold: auxSchema.shape.threshold,
  delayUs: z.int().min(0).max(10_000_000),
  rearmMs: z.int().min(0).max(60_000),
});
const lightSchema = highSpeedSchema.extend({ direction: auxSchema.shape.direction });
const lightningSchema = z.object({ sensitivity: z.int().min(1).max(10), preFocus: z.boolean() });
const pirSchema = z.object({ rearmS: z.int().min(1).max(3600) });
const fusionSchema = z.object({
  sensors: z
    .array(z.enum(['laser', 'sound', 'light', 'pir', 'aux']))
    .refine((sensors) => new Set(sensors).size >= 2, 'Choose at least two sensors'),
  logic: z.enum(['any', 'all']),
});

const THRESHOLD_FIELD = createSliderField(auxSchema, 'threshold', 'Threshold');
const DIRECTION_FIELD: Field = {
  kind: 'choice',
  key: 'direction',
  label: 'Fire when it',
  options: [
    { value: 'high', label: 'Rises' },
    { value: 'low', label: 'Falls' },
  ],
};
const TIMING_FIELDS = [
  createQuantityField(highSpeedSchema, 'delayUs', 'Delay', 'microseconds'),
  createQuantityField(highSpeedSchema, 'rearmMs', 'Re-arm time', 'milliseconds'),
];
const HIGH_SPEED_DEFAULTS = { threshold: 50, delayUs: 0, rearmMs: 1000 };

/** Modes that use the device's own sensors and ports. */
export const SENSOR_MODES = {
  laser: defineMode({
    mode: 'laser',
    title: 'Laser',
    summary: 'Fires when something breaks the laser beam.',
    canFireFlash: true,
    paramsSchema: highSpeedSchema,
    defaultParams: HIGH_SPEED_DEFAULTS,
    fields: [THRESHOLD_FIELD, ...TIMING_FIELDS],
  }),
  sound: defineMode({
    mode: 'sound',
    title: 'Sound',
    summary: 'Fires on a bang, such as a balloon popping.',
    canFireFlash: true,
    paramsSchema: highSpeedSchema,
    defaultParams: HIGH_SPEED_DEFAULTS,
    fields: [THRESHOLD_FIELD, ...TIMING_FIELDS],
  }),
  light: defineMode({
    mode: 'light',
    title: 'Light',
    summary: 'Fires when the light rises or falls past a level.',
    canFireFlash: true,
    paramsSchema: lightSchema,
    defaultParams: { ...HIGH_SPEED_DEFAULTS, direction: 'high' },
    fields: [THRESHOLD_FIELD, DIRECTION_FIELD, ...TIMING_FIELDS],
  }),
  lightning: defineMode({
    mode: 'lightning',
    title: 'Lightning',
    summary: 'Fires on the first flicker of a strike.',
    paramsSchema: lightningSchema,
    defaultParams: { sensitivity: 5, preFocus: true },
    fields: [
      createSliderField(lightningSchema, 'sensitivity', 'Sensitivity'),
      { kind: 'switch', key: 'preFocus', label: 'Pre-focus' },
    ],
  }),
  pir: defineMode({
    mode: 'pir',
    title: 'PIR',
    summary: 'Fires when an animal or a person moves, or a hand waves.',
    paramsSchema: pirSchema,
    defaultParams: { rearmS: 5 },
    fields: [createQuantityField(pirSchema, 'rearmS', 'Re-arm time', 'seconds')],
  }),
  droplet: DROPLET_MODE,
  aux: defineMode({
    mode: 'aux',
    title: 'Aux',
    summary: 'Fires on a sensor of your own, plugged into the aux port.',
    canFireFlash: true,
    paramsSchema: auxSchema,
    defaultParams: { threshold: 50, direction: 'high' },
    fields: [THRESHOLD_FIELD, DIRECTION_FIELD],
  }),
  fusion: defineMode({
    mode: 'fusion',
    title: 'Fusion',
    summary: 'Combines sensors. Each sets its own level when you start.',
    canFireFlash: true,
    paramsSchema: fusionSchema,
    defaultParams: { sensors: ['sound', 'light'], logic: 'any' },
    fields: [
      {
        kind: 'multipleChoice',
        key: 'sensors',
        label: 'Sensors',
        options: [
          { value: 'laser', label: 'Laser' },
          { value: 'sound', label: 'Sound' },
          { value: 'light', label: 'Light' },
          { value: 'pir', label: 'PIR' },
          { value: 'aux', label: 'Aux' },
        ],
      },
      {
        kind: 'choice',
        key: 'logic',
        label: 'Fire on',
        options: [
          { value: 'any', label: 'Any one' },
          { value: 'all', label: 'All at once' },
        ],
      },
    ],
  }),
};
