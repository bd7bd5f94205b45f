import { type ReactElement, useState } from 'react';

import { describeSweep } from '@/domain/droplet/describeSweep';
import type { Sweep } from '@/domain/droplet/sweep';
import { isSessionActive, type Session } from '@/domain/sessions/session';
import { useAppSelector } from '@/store/hooks';

import { EndedSweepActions } from './EndedSweepActions';
import { FramePicker } from './FramePicker';
import { SweepProgress } from './SweepProgress';
import { getSessionTitle } from '../common/sessionText';
import { StackScreen } from '../common/StackScreen';
import { DeleteEntryButton } from '../session/DeleteEntryButton';
import { ActiveSessionActions } from '../session/SessionActions';
import { SessionBanners } from '../session/SessionBanners';
import { SessionSettings } from '../session/SessionSettings';
import { SessionStats } from '../session/SessionStats';
import { ShotCounter } from '../session/ShotCounter';

/** A sweep's progress, and afterwards its History entry, where the best frame is picked. */
export function SweepScreen({ session, sweep }: { session: Session; sweep: Sweep }): ReactElement {
  const { id, config } = session;
  const units = useAppSelector((state) => state.settings.units);
  const [frameNumber, setFrameNumber] = useState<number | null>(null);
  const isActive = isSessionActive(session);
  const actions = isActive ? (
    <ActiveSessionActions session={session} />
  ) : (
    <EndedSweepActions config={config} plan={sweep.plan} frameNumber={frameNumber} />
  );
  return (
    <StackScreen title={getSessionTitle(session)} hasNightThemeButton footer={actions}>
      <SessionBanners session={session} />
      {!isActive && (
        <FramePicker
          startedFrameCount={sweep.startedFrameCount}
          confirmedFrameCount={session.shotsTaken}
          frameNumber={frameNumber}
          onPick={setFrameNumber}
        />
      )}
      <ShotCounter session={session} />
      {isActive && <SweepProgress sessionId={id} sweep={sweep} />}
      <SessionStats session={session} />
      <SessionSettings rows={describeSweep(config, sweep.plan, units)} />
      {!isActive && <DeleteEntryButton sessionId={id} />}
    </StackScreen>
  );
}
