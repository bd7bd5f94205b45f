import { z } from 'zod';

import {
  type CalculatorInputs,
  calculatorInputsSchema,
  DEFAULT_CALCULATOR_INPUTS,
} from '@/domain/calculators/calculatorInputs';
import { deviceSchema } from '@/domain/device';
import { modeConfigSchema } from '@/domain/modes/modes';
import { presetSchema, STARTING_PRESETS } from '@/domain/presets';
import { sessionSchema } from '@/domain/sessions/session';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/settings';

import type { FileSystem } from './fileSystem';
import { createJsonFile, type JsonFile } from './jsonFile';
import type { DocumentFormat } from './parseDocument';

const presetsSchema = z.object({
  presets: z.array(presetSchema),
  /** The values last used, at most one for each mode. */
  lastConfigs: z.array(modeConfigSchema),
});

const devicesSchema = z.object({
  devices: z.array(deviceSchema),
  selectedDeviceId: z.string().nullable(),
  /** Active sessions, and ended ones that the history file does not hold yet. */
  sessions: z.array(sessionSchema),
});

const historySchema = z.object({ sessions: z.array(sessionSchema) });

export interface Documents {
  settings: Settings;
  presets: z.infer<typeof presetsSchema>;
  calculators: CalculatorInputs;
  devices: z.infer<typeof devicesSchema>;
  history: z.infer<typeof historySchema>;
}

export type DocumentName = keyof Documents;

export type Storage = { [Name in DocumentName]: JsonFile<Documents[Name]> };

export const HISTORY_FORMAT: DocumentFormat<Documents['history']> = {
  version: 1,
  schema: historySchema,
  defaultData: { sessions: [] },
};

export function createStorage(fileSystem: FileSystem): Storage {
  return {
    settings: createJsonFile(fileSystem, 'settings.json', {
      version: 1,
      schema: settingsSchema,
      defaultData: DEFAULT_SETTINGS,
    }),
    presets: createJsonFile(fileSystem, 'presets.json', {
      version: 1,
      schema: presetsSchema,
      defaultData: { presets: STARTING_PRESETS, lastConfigs: [] },
    }),
    calculators: createJsonFile(fileSystem, 'calculators.json', {
      version: 1,
      schema: calculatorInputsSchema,
      defaultData: DEFAULT_CALCULATOR_INPUTS,
    }),
    devices: createJsonFile(fileSystem, 'devices.json', {
      version: 1,
      schema: devicesSchema,
      defaultData: { devices: [], selectedDeviceId: null, sessions: [] },
    }),
    history: createJsonFile(fileSystem, 'history.json', HISTORY_FORMAT),
  };
}
