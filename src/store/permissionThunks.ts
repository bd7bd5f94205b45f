import type { PermissionName } from '@/services/permissions';

import { permissionChecked } from './permissionsSlice';
import type { AppThunk } from './storeTypes';

/** Prompts if necessary. Resolves to true if the permission is granted. */
export function requestPermission(name: PermissionName): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { permissions }) => {
    const isGranted = await permissions.requestPermission(name);
    dispatch(permissionChecked({ name, isGranted }));
    return isGranted;
  };
}

/** Records the permission's current status without prompting. */
export function checkPermission(name: PermissionName): AppThunk<Promise<void>> {
  return async (dispatch, _, { permissions }) => {
    dispatch(permissionChecked({ name, isGranted: await permissions.hasPermission(name) }));
  };
}
