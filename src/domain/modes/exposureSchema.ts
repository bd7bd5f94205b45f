import { z } from 'zod';

import { SECONDS_PER_DAY } from '../time';

/** An exposure in seconds, from the fastest speed of a mechanical shutter to one day. */
export const exposureSchema = z
  .number()
  .min(1 / 8000)
  .max(SECONDS_PER_DAY);
