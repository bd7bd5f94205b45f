import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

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
import { NightThemeButton } from '../shared/NightThemeButton';
import { SensorGraph } from '../shared/SensorGraph';
import { getSessionTitle } from '../shared/sessionText';
import { StackScreen } from '../shared/StackScreen';
import { StartBlockerBanner } from '../shared/StartBlockerBanner';

/** An active session, or an ended one as its History entry. */
export function SessionScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useAppSelector((state) => selectSessionById(state, id));
  if (session === undefined) return null;
  const { config } = session;
  const isActive = isSessionActive(session);
  return (
    <StackScreen
      title={getSessionTitle(session)}
      headerAction={<NightThemeButton />}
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
      <SessionSettings config={config} />
      {!isActive && <DeleteEntryButton sessionId={id} />}
    </StackScreen>
  );
}
