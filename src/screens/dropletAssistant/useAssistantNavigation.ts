import { useRouter } from 'expo-router';

import { replaceTriggerDelay, type SweepPlan } from '@/domain/droplet/sweep';
import type { ModeConfig } from '@/domain/modes/modes';
import { calculatorInputsChanged } from '@/store/calculatorsSlice';
import { useAppDispatch } from '@/store/hooks';
import { lastConfigChanged } from '@/store/presetsSlice';

interface AssistantNavigation {
  /** Returns to the Droplet setup screen, or opens it, with the delay set. */
  adoptDelay: (delayMs: number) => void;
  /** Replaces the current screen with the assistant, ready to shoot `plan`. */
  openAssistant: (plan: SweepPlan) => void;
}

/** Both destinations take the drops of `config` too, because a delay holds only for those. */
export function useAssistantNavigation(config: ModeConfig): AssistantNavigation {
  const dispatch = useAppDispatch();
  const router = useRouter();
  return {
    adoptDelay(delayMs) {
      dispatch(lastConfigChanged(replaceTriggerDelay(config, delayMs)));
      router.dismissTo('/setup/droplet');
    },
    openAssistant(plan) {
      dispatch(lastConfigChanged(config));
      dispatch(calculatorInputsChanged({ sweepPlan: plan }));
      router.replace('/droplet-assistant');
    },
  };
}
