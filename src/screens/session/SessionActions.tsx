import type { ReactElement } from 'react';

import type { Session } from '@/domain/sessions/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsSessionConnected } from '@/store/sessions/sessionSelectors';
import { abandonSession } from '@/store/sessions/stopSession';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { useConfirmation } from '@/ui/useConfirmation';

import { useStopSession } from './useStopSession';
import { StartSessionButton } from '../common/StartSessionButton';
import { useOpenSetup } from '../common/useOpenSetup';

function AbandonButton({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const { askConfirmation, confirmationDialog } = useConfirmation();

  function confirmAbandon(): void {
    askConfirmation({
      title: 'End without the trigger?',
      message:
        'The session moves to History with its last confirmed count. The trigger keeps shooting until you switch it off or connect to it again.',
      confirmLabel: 'End session',
      onConfirm: () => dispatch(abandonSession(session.id)),
    });
  }

  return (
    <>
      <Button variant="danger" label="End without the trigger" onPress={confirmAbandon} />
      {confirmationDialog}
    </>
  );
}

export function ActiveSessionActions({ session }: { session: Session }): ReactElement {
  const isConnected = useAppSelector((state) => selectIsSessionConnected(state, session.id));
  const { requestStop, confirmationDialog } = useStopSession(session);
  if (session.isStopRequested && !isConnected) return <AbandonButton session={session} />;
  return (
    <>
      <Button
        variant="danger"
        label="Stop"
        disabled={session.isStopRequested}
        onPress={requestStop}
      />
      {confirmationDialog}
    </>
  );
}

export function EndedSessionActions({
  session: { kind, config },
}: {
  session: Session;
}): ReactElement {
  const openSetup = useOpenSetup('replace');
  // An app-driven session starts from its own screen.
  if (kind !== 'device') return <Button label="Run again" onPress={() => openSetup(config)} />;
  return (
    <ButtonRow>
      <Button variant="secondary" label="Edit settings" onPress={() => openSetup(config)} />
      <StartSessionButton label="Run again" config={config} />
    </ButtonRow>
  );
}
