import { useRouter } from 'expo-router';

import type { ModeConfig } from '@/domain/modes/modes';
import { useAppDispatch } from '@/store/hooks';
import { lastConfigChanged } from '@/store/presetsSlice';

/** Returns a function that opens a mode's setup screen with the given values. */
export function useOpenSetup(transition: 'push' | 'replace'): (config: ModeConfig) => void {
  const dispatch = useAppDispatch();
  const router = useRouter();
  return (config) => {
    dispatch(lastConfigChanged(config));
    router[transition](`/setup/${config.mode}`);
  };
}
