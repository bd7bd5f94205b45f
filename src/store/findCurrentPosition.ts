import type { Coordinates } from '@/domain/coordinates';

import { requestPermission } from './permissionThunks';
import type { AppThunk } from './storeTypes';

/** A first fix without a network can take most of a minute, and indoors none may come. */
const POSITION_TIMEOUT_MS = 45_000;

export type PositionFailure = 'denied' | 'unavailable';

/** Prompts for the location permission if necessary, then waits for one position. */
export function findCurrentPosition(): AppThunk<Promise<Coordinates | PositionFailure>> {
  return async (dispatch, _, { location }) => {
    if (!(await dispatch(requestPermission('location')))) return 'denied';
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve('unavailable'), POSITION_TIMEOUT_MS);
      void location
        .getCurrentPosition()
        .then(resolve, () => resolve('unavailable'))
        .finally(() => clearTimeout(timer));
    });
  };
}
