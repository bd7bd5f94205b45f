import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '../common/useServices';

/** The screen is on top of the stack, and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appLifecycle.onForegroundChange(setIsForeground), [appLifecycle]);
  return useIsFocused() && isForeground;
}
