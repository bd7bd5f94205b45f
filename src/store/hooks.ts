import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { RootState } from './rootReducer';
import type { AppDispatch } from './storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Reads the store once, on mount. A form that subscribed to the values that it stores would render
 * twice for each keystroke.
 */
export function useInitialSelection<Value>(selector: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const [value] = useState(() => selector(store.getState()));
  return value;
}
