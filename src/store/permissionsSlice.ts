import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionName } from '@/services/permissions';

/** The permissions that a feature has needed and found missing. */
const initialState: { deniedNames: PermissionName[] } = { deniedNames: [] };

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChecked(
      state,
      { payload }: PayloadAction<{ name: PermissionName; isGranted: boolean }>,
    ) {
      state.deniedNames = state.deniedNames.filter((name) => name !== payload.name);
      if (!payload.isGranted) state.deniedNames.push(payload.name);
    },
  },
  selectors: {
    selectIsPermissionDenied: (state, name: PermissionName) => state.deniedNames.includes(name),
  },
});

export const { permissionChecked } = permissionsSlice.actions;
export const { selectIsPermissionDenied } = permissionsSlice.selectors;
