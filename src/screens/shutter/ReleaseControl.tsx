import { type ReactElement, useState } from 'react';

import type { ModeConfig } from '@/domain/modes/modes';
import type { Session } from '@/domain/sessions/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSessionById } from '@/store/sessions/sessionSelectors';
import { startSession } from '@/store/sessions/startSession';

import { RemoteButton } from './RemoteButton';
import { describeOutcome, describeProgress, getSessionTitle } from '../common/sessionText';
import { useCanStart } from '../common/useCanStart';
import { useNow } from '../common/useNow';
import { useStopSession } from '../session/useStopSession';

function StopControl({ session }: { session: Session }): ReactElement {
  const nowMs = useNow();
  const { requestStop, confirmationDialog } = useStopSession(session);
  return (
    <>
      <RemoteButton
        isActive
        label="Stop"
        status={`${getSessionTitle(session)} · ${describeProgress(session, nowMs)}`}
        disabled={session.isStopRequested}
        onPress={requestStop}
      />
      {confirmationDialog}
    </>
  );
}

interface ReleaseControlProps {
  config: ModeConfig | null;
  runningSession: Session | undefined;
}

/** Starts and stops the release modes that the device times. */
export function ReleaseControl({ config, runningSession }: ReleaseControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const canStart = useCanStart(config);
  const [lastSessionId, setLastSessionId] = useState<string | null>(null);
  const lastSession = useAppSelector((state) => selectSessionById(state, lastSessionId));
  if (runningSession) return <StopControl session={runningSession} />;

  const failure = lastSession?.state === 'error' ? describeOutcome(lastSession) : null;
  return (
    <RemoteButton
      label="Start"
      error={failure ? `${failure.title}. ${failure.message}` : undefined}
      disabled={!canStart}
      onPress={() => setLastSessionId(config && dispatch(startSession(config)))}
    />
  );
}
