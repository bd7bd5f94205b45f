import { z } from 'zod';

import { createQuantityField } from '../forms/fields';
import { convertToMs } from '../time';

const GRAVITY_M_PER_S2 = 9.80665;

export const valveSchema = z.object({ heightM: z.number().min(0.05).max(3) });

export const VALVE_FIELDS = [
  createQuantityField(valveSchema, 'heightM', 'Valve height', 'distance'),
];

/** Free fall from rest. Air drag and the valve's own lag are left for the sweep to find. */
export function calculateFallTimeMs(heightM: number): number {
  return convertToMs(Math.sqrt((2 * heightM) / GRAVITY_M_PER_S2));
}
