import { z } from 'zod';

import { createQuantityField } from '../forms/fields';
import { convertToMs, SECONDS_PER_DAY } from '../time';
import { defineMode } from './defineMode';
import { exposureSchema } from './exposureSchema';

export interface HdrParams {
  frames: number;
  evStep: number;
  centerExpS: number;
}

/** A camera marks a third of a stop as 0.3 and two thirds as 0.7. */
function getExactEvStep(evStep: number): number {
  const nearestThird = Math.round(evStep * 3) / 3;
  return Math.abs(evStep - nearestThird) < 0.04 ? nearestThird : evStep;
}

/** Returns the exposures in seconds, shortest first. */
export function calculateHdrExposures({ frames, evStep, centerExpS }: HdrParams): number[] {
  const centerIndex = (frames - 1) / 2;
  return Array.from(
    { length: frames },
    (_, index) => centerExpS * 2 ** ((index - centerIndex) * getExactEvStep(evStep)),
  );
}

const hdrSchema = z
  .object({
    frames: z
      .number()
      .refine((frames) => frames % 2 === 1 && frames <= 19, {
        error: '1–19 odd frames',
        abort: true,
      })
      .min(3, 'HDR needs at least 3 frames')
      .max(19),
    evStep: z.number().min(0.3).max(3),
    centerExpS: exposureSchema,
  })
  .refine(
    (params) =>
      convertToMs(Math.max(...calculateHdrExposures(params))) <= convertToMs(SECONDS_PER_DAY),
    {
      path: ['centerExpS'],
      error: 'The longest frame would be over 24 h. Shorten this, or use fewer frames.',
    },
  );

export const HDR_MODE = defineMode({
  mode: 'hdr',
  title: 'HDR',
  summary: 'Brackets a range of exposures, with the camera set to Bulb.',
  paramsSchema: hdrSchema,
  defaultParams: { frames: 5, evStep: 1, centerExpS: 1 },
  fields: [
    createQuantityField(hdrSchema, 'frames', 'Frames', 'count'),
    createQuantityField(hdrSchema, 'evStep', 'EV step', 'evStep'),
    createQuantityField(hdrSchema, 'centerExpS', 'Center exposure', 'exposure'),
  ],
});
