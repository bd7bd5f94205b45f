import { createSelector } from '@reduxjs/toolkit';

import { createConfig, type Mode } from '@/domain/modes/modes';

import type { RootState } from './rootReducer';

const selectMode = (_: RootState, mode: Mode): Mode => mode;

export const selectModePresets = createSelector(
  [(state: RootState) => state.presets.presets, selectMode],
  (presets, mode) => presets.filter(({ config }) => config.mode === mode),
);

/** The values last used for the mode, or its defaults. */
export const selectLastConfig = createSelector(
  [
    (state: RootState) => state.presets.lastConfigs,
    (state: RootState) => state.settings.notifyEnd,
    selectMode,
  ],
  (lastConfigs, notifyEnd, mode) =>
    lastConfigs.find((config) => config.mode === mode) ?? createConfig(mode, { notifyEnd }),
);
