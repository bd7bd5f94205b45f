import { z } from 'zod';

import type { Option } from './forms/fields';

export const outputMethodSchema = z.enum(['cable', 'ir']);
export const irBrandSchema = z.enum(['canon', 'nikon', 'sony', 'olympus', 'pentax', 'minolta']);

export type OutputMethod = z.infer<typeof outputMethodSchema>;
export type IrBrand = z.infer<typeof irBrandSchema>;

export const OUTPUT_METHOD_OPTIONS: Option<OutputMethod>[] = [
  { value: 'cable', label: 'Cable' },
  { value: 'ir', label: 'Infrared' },
];

export const IR_BRAND_OPTIONS: Option<IrBrand>[] = [
  { value: 'canon', label: 'Canon' },
  { value: 'nikon', label: 'Nikon' },
  { value: 'sony', label: 'Sony' },
  { value: 'olympus', label: 'Olympus' },
  { value: 'pentax', label: 'Pentax' },
  { value: 'minolta', label: 'Minolta' },
];

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  lastConnected: z.number().nullable(),
  batteryPct: z.number().nullable(),
  /** Null until the device has sent `info`, which a base-protocol device never does. */
  firmware: z.string().nullable(),
  /** The device's own setting at first contact, and from then on the user's choice. */
  outputMethod: outputMethodSchema.nullable(),
  /** A session that may have left a mode running, which must be stopped once it has ended. */
  cleanupSessionId: z.string().nullable(),
});

export type Device = z.infer<typeof deviceSchema>;

const LOW_BATTERY_PCT = 20;

export function isBatteryLow({ batteryPct }: Device): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}
