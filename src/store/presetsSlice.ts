import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ModeConfig } from '@/domain/modes/modes';
import type { Preset } from '@/domain/presets';
import type { Documents } from '@/services/storage/storage';

import { settingsChanged } from './settingsSlice';
import { documentsLoaded } from './storage/storageSlice';

const initialState: Documents['presets'] = { presets: [], lastConfigs: [] };

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {
    presetSaved(state, { payload: preset }: PayloadAction<Preset>) {
      const index = state.presets.findIndex(({ id }) => id === preset.id);
      if (index === -1) state.presets.unshift(preset);
      else state.presets[index] = preset;
    },
    presetDeleted(state, { payload: presetId }: PayloadAction<string>) {
      state.presets = state.presets.filter(({ id }) => id !== presetId);
    },
    /** The mode's setup screen opens with this config from now on. */
    lastConfigChanged(state, { payload: config }: PayloadAction<ModeConfig>) {
      state.lastConfigs = [...state.lastConfigs.filter(({ mode }) => mode !== config.mode), config];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_, { payload }) => payload.presets)
      .addCase(settingsChanged, (state, { payload: { notifyEnd } }) => {
        const timelapse = state.lastConfigs.find((config) => config.mode === 'timelapse');
        if (timelapse && notifyEnd !== undefined) timelapse.params.notifyEnd = notifyEnd;
      }),
});

export const { presetSaved, presetDeleted, lastConfigChanged } = presetsSlice.actions;
