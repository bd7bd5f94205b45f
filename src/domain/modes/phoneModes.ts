import { z } from 'zod';

import { defineMode } from './defineMode';
import { DEFAULT_SENSITIVITY } from '../detectors/detector';
import { createQuantityField, createSliderField, type Field } from '../forms/fields';

const baseSchema = z.object({
  output: z.enum(['trigger', 'phoneCamera']),
  camera: z.enum(['front', 'back']),
  zoom: z.int().min(1).max(10),
  armingDelayS: z.int().min(1).max(600),
  rearmS: z.number().min(0.2).max(3600),
});
const sensitiveSchema = baseSchema.extend({ sensitivity: z.int().min(1).max(10) });
const soundSchema = sensitiveSchema.extend({ preFocus: z.boolean() });
const motionSchema = sensitiveSchema.extend({
  // A change of lens or zoom re-arms, and the new image must settle within the delay.
  armingDelayS: baseSchema.shape.armingDelayS.min(3),
});
const countdownSchema = sensitiveSchema.extend({ countdownS: z.int().min(0).max(60) });
const smileSchema = sensitiveSchema.extend({ faceCount: z.int().min(1).max(6) });
const distanceSchema = baseSchema.extend({ distanceM: z.number().min(10).max(100_000) });

const BASE_DEFAULTS = {
  output: 'trigger',
  camera: 'back',
  zoom: 1,
  armingDelayS: 2,
  rearmS: 1,
} as const;
const SENSITIVE_DEFAULTS = { ...BASE_DEFAULTS, sensitivity: DEFAULT_SENSITIVITY };

export const SENSITIVITY_FIELD = createSliderField(sensitiveSchema, 'sensitivity', 'Sensitivity');
export const ZOOM_FIELD = createSliderField(baseSchema, 'zoom', 'Zoom');
const COUNTDOWN_FIELD = createQuantityField(countdownSchema, 'countdownS', 'Self-timer', 'seconds');
const OUTPUT_FIELD: Field = {
  kind: 'choice',
  key: 'output',
  label: 'Fires',
  options: [
    { value: 'trigger', label: 'Trigger' },
    { value: 'phoneCamera', label: 'Phone camera' },
  ],
};
const CAMERA_FIELDS: Field[] = [
  {
    kind: 'choice',
    key: 'camera',
    label: 'Lens',
    options: [
      { value: 'front', label: 'Front' },
      { value: 'back', label: 'Back' },
    ],
  },
  ZOOM_FIELD,
];

function createTimingFields(schema: typeof baseSchema): Field[] {
  return [
    createQuantityField(schema, 'armingDelayS', 'Arming delay', 'seconds'),
    createQuantityField(schema, 'rearmS', 'Re-arm time', 'seconds'),
  ];
}

/** For a mode whose sensor is not the camera. */
const BASE_FIELDS: Field[] = [
  OUTPUT_FIELD,
  ...CAMERA_FIELDS.map((field) => ({
    ...field,
    visibleWhen: { key: 'output', value: 'phoneCamera' },
  })),
  ...createTimingFields(baseSchema),
];

/** Modes that the app runs on the phone's sensors. */
export const PHONE_MODES = {
  phoneSound: defineMode({
    mode: 'phoneSound',
    title: 'Phone sound',
    summary: 'Fires when the phone hears a clap or a bang.',
    paramsSchema: soundSchema,
    defaultParams: { ...SENSITIVE_DEFAULTS, preFocus: true },
    fields: [
      SENSITIVITY_FIELD,
      {
        kind: 'switch',
        key: 'preFocus',
        label: 'Pre-focus',
        visibleWhen: { key: 'output', value: 'trigger' },
      },
      ...BASE_FIELDS,
    ],
  }),
  phoneShake: defineMode({
    mode: 'phoneShake',
    title: 'Shake',
    summary: 'Fires on a knock on the table, or when you shake the phone.',
    paramsSchema: countdownSchema,
    defaultParams: { ...SENSITIVE_DEFAULTS, countdownS: 0 },
    fields: [SENSITIVITY_FIELD, COUNTDOWN_FIELD, ...BASE_FIELDS],
  }),
  phoneMotion: defineMode({
    mode: 'phoneMotion',
    title: 'Motion',
    summary: 'Fires when something moves in front of the phone’s camera.',
    paramsSchema: motionSchema,
    defaultParams: { ...SENSITIVE_DEFAULTS, armingDelayS: 3 },
    fields: [
      SENSITIVITY_FIELD,
      OUTPUT_FIELD,
      ...CAMERA_FIELDS,
      ...createTimingFields(motionSchema),
    ],
  }),
  phoneDistance: defineMode({
    mode: 'phoneDistance',
    title: 'Distance',
    summary: 'Fires each time you have traveled a set distance.',
    paramsSchema: distanceSchema,
    // Fixes arrive about 1 s apart, and two in a row can each complete a step.
    defaultParams: { ...BASE_DEFAULTS, rearmS: 0.5, distanceM: 100 },
    fields: [
      createQuantityField(distanceSchema, 'distanceM', 'Fire every', 'distance'),
      ...BASE_FIELDS,
    ],
  }),
  phoneWakeWord: defineMode({
    mode: 'phoneWakeWord',
    title: 'Wake word',
    summary: 'Fires when you say your own phrase.',
    paramsSchema: countdownSchema,
    defaultParams: { ...SENSITIVE_DEFAULTS, camera: 'front', countdownS: 2 },
    fields: [SENSITIVITY_FIELD, COUNTDOWN_FIELD, ...BASE_FIELDS],
  }),
  phoneSmile: defineMode({
    mode: 'phoneSmile',
    title: 'Smile',
    summary: 'Fires when you smile, or when the whole group does.',
    paramsSchema: smileSchema,
    defaultParams: {
      ...SENSITIVE_DEFAULTS,
      output: 'phoneCamera',
      camera: 'front',
      rearmS: 3,
      faceCount: 1,
    },
    fields: [
      SENSITIVITY_FIELD,
      createQuantityField(smileSchema, 'faceCount', 'Smiling faces', 'count'),
      OUTPUT_FIELD,
      ...CAMERA_FIELDS,
      ...createTimingFields(smileSchema),
    ],
  }),
};
