import { z } from 'zod';

import { createQuantityField, type Field } from './forms/fields';
import { convertToMs } from './time';

/** Cameras typically apply long-exposure noise reduction from this exposure up. */
const MIN_DARK_FRAME_EXPOSURE_S = 1;

export const cameraProfileSchema = z.object({
  minBulbExposureS: z
    .number()
    .min(1 / 8000)
    .max(30),
  /** From the end of one exposure until the camera can start the next. */
  recoveryS: z.number().min(0).max(600),
  /** A dark frame as long as the exposure follows each long exposure. */
  hasNoiseReduction: z.boolean(),
  fileSizeMb: z.number().min(1).max(1000),
});

export type CameraProfile = z.infer<typeof cameraProfileSchema>;

export const DEFAULT_CAMERA_PROFILE: CameraProfile = {
  minBulbExposureS: 1 / 20,
  recoveryS: 0.3,
  hasNoiseReduction: false,
  fileSizeMb: 30,
};

export const CAMERA_PROFILE_FIELDS: Field[] = [
  createQuantityField(
    cameraProfileSchema,
    'minBulbExposureS',
    'Shortest bulb exposure',
    'exposure',
  ),
  createQuantityField(cameraProfileSchema, 'recoveryS', 'Time between shots', 'seconds'),
  createQuantityField(cameraProfileSchema, 'fileSizeMb', 'File size', 'megabytes'),
  { kind: 'switch', key: 'hasNoiseReduction', label: 'Long-exposure noise reduction' },
];

export function takesDarkFrame(profile: CameraProfile, exposureS: number): boolean {
  return profile.hasNoiseReduction && exposureS >= MIN_DARK_FRAME_EXPOSURE_S;
}

/** Returns the time from the end of an exposure until the camera is ready, dark frame included. */
export function calculateBusyMs(profile: CameraProfile, exposureS: number): number {
  return convertToMs(profile.recoveryS + (takesDarkFrame(profile, exposureS) ? exposureS : 0));
}
