import { z } from 'zod';

import { exposureSchema } from '../modes/exposureSchema';

const lensSchema = z.object({
  focalLengthMm: z.number().min(1).max(5000),
  fNumber: z.number().min(0.5).max(256),
});

export const calculatorInputsSchema = z.object({
  depthOfField: lensSchema.extend({ subjectDistanceM: z.number().min(0.01).max(100_000) }),
  ndFilter: z.object({ baseExposureS: exposureSchema, filterStops: z.array(z.number()) }),
  starScape: lensSchema.extend({ megapixels: z.number().min(1).max(500) }),
});

export type CalculatorInputs = z.infer<typeof calculatorInputsSchema>;

export const DEFAULT_CALCULATOR_INPUTS: CalculatorInputs = {
  depthOfField: { focalLengthMm: 35, fNumber: 5.6, subjectDistanceM: 3 },
  ndFilter: { baseExposureS: 1 / 125, filterStops: [6] },
  starScape: { focalLengthMm: 20, fNumber: 2.8, megapixels: 24 },
};
