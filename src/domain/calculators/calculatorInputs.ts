import { z } from 'zod';

import { canFocusAt } from './depthOfField';
import { valveSchema } from '../droplet/fallTime';
import { sweepPlanSchema } from '../droplet/sweep';
import { createQuantityField } from '../forms/fields';
import { exposureSchema } from '../modes/exposureSchema';

const lensSchema = z.object({
  focalLengthMm: z.number().min(1).max(5000),
  fNumber: z.number().min(0.5).max(256),
});
const LENS_FIELDS = [
  createQuantityField(lensSchema, 'focalLengthMm', 'Focal length', 'focalLength'),
  createQuantityField(lensSchema, 'fNumber', 'Aperture', 'aperture'),
];

export const depthOfFieldSchema = lensSchema
  .extend({ subjectDistanceM: z.number().max(100_000) })
  .refine(({ subjectDistanceM, focalLengthMm }) => canFocusAt(subjectDistanceM, focalLengthMm), {
    path: ['subjectDistanceM'],
    message: 'Must be greater than the focal length',
  });
export const DEPTH_OF_FIELD_FIELDS = [
  ...LENS_FIELDS,
  createQuantityField(depthOfFieldSchema, 'subjectDistanceM', 'Subject distance', 'distance'),
];

export const ndFilterSchema = z.object({
  baseExposureS: exposureSchema,
  stops: z.number().min(0).max(40),
});
export const ND_FILTER_FIELDS = [
  createQuantityField(ndFilterSchema, 'baseExposureS', 'Base exposure', 'exposure'),
  createQuantityField(ndFilterSchema, 'stops', 'Stops', 'stops'),
];

export const starScapeSchema = lensSchema.extend({ megapixels: z.number().min(1).max(500) });
export const STAR_SCAPE_FIELDS = [
  ...LENS_FIELDS,
  createQuantityField(starScapeSchema, 'megapixels', 'Pixel count', 'megapixels'),
];

export const solarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01' && date <= '2100-12-31', 'Pick a year from 1900 to 2100');

export const solarStartSchema = z.object({ leadTimeMin: z.int().min(0).max(720) });
export const SOLAR_START_FIELDS = [
  createQuantityField(solarStartSchema, 'leadTimeMin', 'Start early by', 'minutes'),
];

export const calculatorInputsSchema = z.object({
  depthOfField: depthOfFieldSchema,
  ndFilter: ndFilterSchema,
  /** The stops of each filter that was picked by its marking. */
  ndStackedStops: z.array(z.number()),
  starScape: starScapeSchema,
  /** Null stands for today at the location. */
  solarDate: solarDateSchema.nullable(),
  solarStart: solarStartSchema,
  valve: valveSchema,
  sweepPlan: sweepPlanSchema,
});

export type CalculatorInputs = z.infer<typeof calculatorInputsSchema>;

export const DEFAULT_CALCULATOR_INPUTS: CalculatorInputs = {
  depthOfField: { focalLengthMm: 35, fNumber: 5.6, subjectDistanceM: 3 },
  ndFilter: { baseExposureS: 1 / 125, stops: 6 },
  ndStackedStops: [6],
  starScape: { focalLengthMm: 20, fNumber: 2.8, megapixels: 24 },
  solarDate: null,
  solarStart: { leadTimeMin: 10 },
  valve: { heightM: 0.5 },
  sweepPlan: { fromMs: 300, toMs: 500, stepMs: 10, settlingTimeS: 5 },
};
