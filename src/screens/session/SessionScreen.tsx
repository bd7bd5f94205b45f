import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { describeConfig } from '@/domain/modes/describeConfig';
import { getSensorThreshold, hasSensorReadings } from '@/domain/modes/sensorThreshold';
import { isSessionActive } from '@/domain/sessions/session';
import { useAppSelector } from '@/store/hooks';
import { selectSessionById } from '@/store/sessions/sessionSelectors';
import { Card } from '@/ui/Card';

import { DeleteEntryButton } from './DeleteEntryButton';
import { NotificationBanner } from './NotificationBanner';
import { ActiveSessionActions, EndedSessionActions } from './SessionActions';
import { SessionBanners } from './SessionBanners';
import { SessionSettings } from './SessionSettings';
import { SessionStats } from './SessionStats';
import { ShotCounter } from './ShotCounter';
import { SensorGraph } from '../common/SensorGraph';
import { getSessionTitle } from '../common/sessionText';
import { StackScreen } from '../common/StackScreen';
import { StartBlockerBanner } from '../common/StartBlockerBanner';
import { SweepScreen } from '../dropletAssistant/SweepScreen';

/** An active session, or an ended one as its History entry. */
export function SessionScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useAppSelector((state) => selectSessionById(state, id));
  const units = useAppSelector((state) => state.settings.units);
  if (session === undefined) return null;
  if (session.sweep) return <SweepScreen session={session} sweep={session.sweep} />;
  const { config } = session;
  const isActive = isSessionActive(session);
  return (
    <StackScreen
      title={getSessionTitle(session)}
      hasNightThemeButton
      footer={
        isActive ? (
          <ActiveSessionActions session={session} />
        ) : (
          <EndedSessionActions session={session} />
        )
      }
    >
      <SessionBanners session={session} />
      <ShotCounter session={session} />
      {isActive && hasSensorReadings(config.mode) && (
        <Card>
          <SensorGraph threshold={getSensorThreshold(config)?.threshold} />
        </Card>
      )}
      <SessionStats session={session} />
      {isActive && <NotificationBanner session={session} />}
      {!isActive && session.kind === 'device' && <StartBlockerBanner />}
      <SessionSettings rows={describeConfig(config, units)} />
      {!isActive && <DeleteEntryButton sessionId={id} />}
    </StackScreen>
  );
}
