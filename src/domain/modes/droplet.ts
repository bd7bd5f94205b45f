import { z } from 'zod';

import { defineMode } from './defineMode';
import { createQuantityField } from '../forms/fields';

const MAX_DROP_COUNT = 4;
export const MAX_TRIGGER_DELAY_MS = 5000;

/** `gapMs` runs from this drop's valve closing to the next one's opening. */
const dropSchema = z.object({
  valveOpenMs: z.int().min(1).max(500),
  gapMs: z.int().min(0).max(2000),
});

export const dropletSchema = z.object({
  drops: z.array(dropSchema).min(1).max(MAX_DROP_COUNT),
  triggerDelayMs: z.int().min(0).max(MAX_TRIGGER_DELAY_MS),
});

export type DropletParams = z.infer<typeof dropletSchema>;

const DEFAULT_DROP = { valveOpenMs: 40, gapMs: 80 };

export const TRIGGER_DELAY_FIELD = createQuantityField(
  dropletSchema,
  'triggerDelayMs',
  'Trigger delay',
  'milliseconds',
);

export const DROPLET_MODE = defineMode({
  mode: 'droplet',
  title: 'Droplet',
  summary: 'Releases drops from the valve kit and fires as they collide.',
  canFireFlash: true,
  paramsSchema: dropletSchema,
  defaultParams: { drops: [DEFAULT_DROP, DEFAULT_DROP], triggerDelayMs: 300 },
  fields: [
    {
      kind: 'list',
      key: 'drops',
      label: 'Drops',
      itemLabel: 'Drop',
      maxCount: MAX_DROP_COUNT,
      separatorKey: 'gapMs',
      defaultValues: DEFAULT_DROP,
      fields: [
        createQuantityField(dropSchema, 'valveOpenMs', 'valve open', 'milliseconds'),
        createQuantityField(dropSchema, 'gapMs', 'gap after', 'milliseconds'),
      ],
    },
    TRIGGER_DELAY_FIELD,
  ],
});
