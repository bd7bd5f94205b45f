import type { ModeConfig } from '@/domain/modes/modes';
import { findOutputProblem } from '@/domain/modes/outputProblem';
import { selectConnectedDevice } from '@/store/device/deviceSelectors';
import { useAppSelector } from '@/store/hooks';
import { selectStartBlocker } from '@/store/sessions/sessionSelectors';

/** Whether the connected device is free and can run `config`. */
export function useCanStart(config: ModeConfig | null): boolean {
  return useAppSelector(
    (state) =>
      config !== null &&
      selectStartBlocker(state) === null &&
      findOutputProblem(selectConnectedDevice(state), config.outputTarget) === undefined,
  );
}
