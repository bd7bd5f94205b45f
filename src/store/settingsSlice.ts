import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { documentsLoaded } from './storage/storageSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(documentsLoaded, (_, { payload }) => payload.settings),
});

export const { settingsChanged } = settingsSlice.actions;
