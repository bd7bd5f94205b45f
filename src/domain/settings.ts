import { z } from 'zod';

import { SENSOR_FORMATS } from './calculators/sensorFormat';
import { cameraProfileSchema, DEFAULT_CAMERA_PROFILE } from './cameraProfile';
import { phraseTemplateSchema } from './detectors/wakeWord/phraseTemplate';
import { irBrandSchema } from './device';

export const CLIP_FRAME_RATES = [24, 25, 30] as const;

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  notifyEnd: z.boolean(),
  sensorFormat: z.enum(SENSOR_FORMATS),
  customCocMm: z.number().min(0.001).max(0.3),
  irBrand: irBrandSchema,
  crashReporting: z.boolean(),
  lastLocation: z
    .object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
    .nullable(),
  theme: z.enum(['system', 'dark', 'light']),
  /** Overrides `theme`, which applies again when this is switched off. */
  isNightTheme: z.boolean(),
  cameraProfile: cameraProfileSchema,
  clipFps: z.literal(CLIP_FRAME_RATES),
  phraseTemplates: z.array(phraseTemplateSchema),
  /** Temporary files of the photos that the photo library refused, oldest first. */
  unsavedPhotoUris: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  notifyEnd: true,
  sensorFormat: 'fullFrame',
  customCocMm: 0.025,
  irBrand: 'canon',
  crashReporting: false,
  lastLocation: null,
  theme: 'dark',
  isNightTheme: false,
  cameraProfile: DEFAULT_CAMERA_PROFILE,
  clipFps: 24,
  phraseTemplates: [],
  unsavedPhotoUris: [],
};
