import type { ModeConfig } from '@/domain/modes/modes';
import { parsePresetName, type Preset } from '@/domain/presets';

import { selectModePresets } from './presetSelectors';
import { presetSaved } from './presetsSlice';
import type { AppThunk } from './storeTypes';

/** Creates a preset, or updates `existing`. Returns a message for the user if the name is refused. */
export function savePreset(
  nameText: string,
  config: ModeConfig,
  existing?: Preset,
): AppThunk<string | undefined> {
  return (dispatch, getState, { createId }) => {
    const otherPresets = selectModePresets(getState(), config.mode).filter(
      ({ id }) => id !== existing?.id,
    );
    const name = parsePresetName(nameText, otherPresets);
    if (!name.ok) return name.message;
    const updatedAt = Date.now();
    const { id, createdAt } = existing ?? { id: createId(), createdAt: updatedAt };
    dispatch(presetSaved({ id, name: name.value, config, createdAt, updatedAt }));
    return undefined;
  };
}
