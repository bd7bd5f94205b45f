import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { ModeConfig } from '@/domain/modes/modes';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/sessions/startSession';
import { Button } from '@/ui/Button';

import { useCanStart } from './useCanStart';

/** Starts a device-driven session, and replaces the current screen with it. */
export function StartSessionButton({
  label,
  config,
}: {
  label: string;
  config: ModeConfig | null;
}): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const canStart = useCanStart(config);

  function handlePress(): void {
    const sessionId = config && dispatch(startSession(config));
    if (sessionId) router.replace(`/session/${sessionId}`);
  }

  return <Button label={label} disabled={!canStart} onPress={handlePress} />;
}
