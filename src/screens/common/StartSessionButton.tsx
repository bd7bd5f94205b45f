import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { ModeConfig } from '@/domain/modes/modes';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessions/startSession';
import { Button } from '@/ui/Button';

import { useCanStart } from './useCanStart';

interface StartSessionButtonProps {
  label: string;
  config: ModeConfig | null;
  /** Fills in params that depend on the moment of the press. Null cancels the start. */
  finalizeConfig?: (config: ModeConfig) => ModeConfig | null;
}

/** Starts a device-driven session, and replaces the current screen with it. */
export function StartSessionButton({
  label,
  config,
  finalizeConfig,
}: StartSessionButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const canStart = useCanStart(config);

  function handlePress(): void {
    const finalConfig = config && finalizeConfig ? finalizeConfig(config) : config;
    const sessionId = finalConfig && dispatch(startSession(finalConfig));
    if (sessionId) router.replace(`/session/${sessionId}`);
  }

  return <Button label={label} disabled={!canStart} onPress={handlePress} />;
}
