import { z } from 'zod';

import { acceptValue, type ParseResult, refuseInput } from './input/parseResult';
import { createConfig, modeConfigSchema } from './modes/modes';

const MAX_NAME_LENGTH = 40;

export const presetSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  config: modeConfigSchema,
  createdAt: z.number(),
  updatedAt: z.number(),
});

export type Preset = z.infer<typeof presetSchema>;

/** Returns the trimmed name. `otherPresets` are the other presets of the same mode. */
export function parsePresetName(text: string, otherPresets: Preset[]): ParseResult<string> {
  const name = text.normalize().trim();
  if (name === '') return refuseInput('Give the preset a name');
  if (Array.from(name).length > MAX_NAME_LENGTH) {
    return refuseInput(`Use ${MAX_NAME_LENGTH} characters or fewer`);
  }
  const duplicate = otherPresets.find((preset) => preset.name.toLowerCase() === name.toLowerCase());
  if (duplicate) return refuseInput(`This mode already has a preset named “${duplicate.name}”`);
  return acceptValue(name);
}

function createStartingPreset(name: string, params: object): Preset {
  const config = createConfig('timelapse', params);
  return { id: `starting-${name.toLowerCase()}`, name, config, createdAt: 0, updatedAt: 0 };
}

/** What a new installation starts with. The user can edit and delete them like any other. */
export const STARTING_PRESETS = [
  createStartingPreset('Clouds', { intervalS: 4, shots: 480 }),
  createStartingPreset('Traffic', { intervalS: 1, shots: 600 }),
  createStartingPreset('Stars', { intervalS: 25, shots: 360 }),
  createStartingPreset('Dusk', {
    intervalS: 15,
    shots: 360,
    bulbRamp: { startExpS: 0.1, endExpS: 10 },
  }),
];
