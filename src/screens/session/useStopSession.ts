import type { ReactElement } from 'react';

import { classifyStopTap } from '@/domain/sessions/classifyStopTap';
import type { Session } from '@/domain/sessions/session';
import { useAppDispatch } from '@/store/hooks';
import { stopSession } from '@/store/sessions/stopSession';
import { useConfirmation } from '@/ui/useConfirmation';

interface StopControl {
  requestStop: () => void;
  confirmationDialog: ReactElement | null;
}

export function useStopSession(session: Session): StopControl {
  const dispatch = useAppDispatch();
  const { askConfirmation, confirmationDialog } = useConfirmation();

  function requestStop(): void {
    const onConfirm = (): void => dispatch(stopSession(session.id));
    const response = classifyStopTap(session, Date.now());
    if (response === 'ignore') return;
    if (response === 'stop') return onConfirm();
    askConfirmation({
      title: 'Stop this session?',
      message: 'The shots taken so far stay on your camera, but the session can’t be resumed.',
      confirmLabel: 'Stop session',
      onConfirm,
    });
  }

  return { requestStop, confirmationDialog };
}
