import type { PhoneMode } from '@/domain/modes/modes';
import type { PhoneConfig } from '@/domain/modes/phoneConfig';

import { requestPermission } from '../permissionThunks';
import type { AppThunk } from '../storeTypes';

export type PhonePermission =
  'camera' | 'photoLibrary' | 'microphone' | 'motion' | 'preciseLocation';

export const PHOTO_PERMISSIONS: PhonePermission[] = ['camera', 'photoLibrary'];

const SENSOR_PERMISSIONS: Record<PhoneMode, PhonePermission> = {
  phoneSound: 'microphone',
  phoneShake: 'motion',
  phoneMotion: 'camera',
  phoneDistance: 'preciseLocation',
  phoneWakeWord: 'microphone',
  phoneSmile: 'camera',
};

export function listPermissions({ mode, params }: PhoneConfig): PhonePermission[] {
  const outputPermissions = params.output === 'phoneCamera' ? PHOTO_PERMISSIONS : [];
  return [...new Set([SENSOR_PERMISSIONS[mode], ...outputPermissions])];
}

/** Resolves to true if all are granted. It goes on after a denial, so that every denial is shown. */
export function requestPermissions(names: PhonePermission[]): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const grants: boolean[] = [];
    for (const name of names) grants.push(await dispatch(requestPermission(name)));
    return grants.every(Boolean);
  };
}
