import { z } from 'zod';

import { DAILY_TIMER_MODE } from './dailyTimer';
import { defineMode } from './defineMode';
import { HDR_MODE } from './hdr';
import { TIMELAPSE_MODE } from './timelapse';
import { createQuantityField } from '../forms/fields';

const starTrailSchema = z.object({
  exposureS: z.int().min(1).max(3600),
  frames: z.int().min(1).max(9999),
  gapS: z.int().min(1).max(3600),
});

const videoSchema = z.object({
  totalMin: z.int().min(1).max(1440),
  segmentMin: z.int().min(1).max(180),
});

/** Modes that the device runs on its clock. */
export const INTERVAL_MODES = {
  timelapse: TIMELAPSE_MODE,
  hdr: HDR_MODE,
  startrail: defineMode({
    mode: 'startrail',
    title: 'Star trail',
    summary: 'Back-to-back long exposures to stack, with the camera set to Bulb.',
    paramsSchema: starTrailSchema,
    defaultParams: { exposureS: 30, frames: 120, gapS: 1 },
    fields: [
      createQuantityField(starTrailSchema, 'exposureS', 'Exposure', 'exposure'),
      createQuantityField(starTrailSchema, 'frames', 'Frames', 'count'),
      createQuantityField(starTrailSchema, 'gapS', 'Gap', 'seconds'),
    ],
  }),
  video: defineMode({
    mode: 'video',
    title: 'Video',
    summary: 'Records past the camera’s time limit by restarting it.',
    paramsSchema: videoSchema,
    defaultParams: { totalMin: 60, segmentMin: 29 },
    fields: [
      createQuantityField(videoSchema, 'totalMin', 'Total length', 'minutes'),
      createQuantityField(videoSchema, 'segmentMin', 'Segment length', 'minutes'),
    ],
  }),
  dailyTimer: DAILY_TIMER_MODE,
};
