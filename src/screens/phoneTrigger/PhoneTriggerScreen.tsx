import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { isPhoneConfig, type PhoneConfig } from '@/domain/modes/phoneConfig';
import { isSessionActive } from '@/domain/sessions/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSessionById } from '@/store/sessions/sessionSelectors';
import { stopSession } from '@/store/sessions/stopSession';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

import { ActivePhoneSession } from './ActivePhoneSession';
import { StartPhoneFooter } from './StartPhoneFooter';
import { UnsavedPhotosBanner } from './UnsavedPhotosBanner';
import { getSessionTitle } from '../common/sessionText';
import { StackScreen } from '../common/StackScreen';
import { useServices } from '../common/useServices';
import { ActiveSessionActions } from '../session/SessionActions';
import { SessionBanners } from '../session/SessionBanners';
import { SessionStats } from '../session/SessionStats';
import { ShotCounter } from '../session/ShotCounter';

function LocationFailureBanner(): ReactElement {
  const { permissions } = useServices();
  return (
    <Banner
      tone="danger"
      title="Your location is unavailable"
      message="Turn on location services, then run again."
      action={{
        label: 'Open settings',
        onPress: () => void permissions.openSettings('locationServices'),
      }}
    />
  );
}

function EndedActions({ config }: { config: PhoneConfig }): ReactElement {
  const router = useRouter();
  return (
    <StartPhoneFooter
      label="Run again"
      config={config}
      secondaryButton={
        <Button
          variant="secondary"
          label="Edit settings"
          onPress={() => router.replace(`/setup/${config.mode}`)}
        />
      }
    />
  );
}

/** The session of a phone mode, which ends when this screen closes. */
export function PhoneTriggerScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useAppSelector((state) => selectSessionById(state, id));
  useEffect(() => () => dispatch(stopSession(id)), [dispatch, id]);
  if (session === undefined || !isPhoneConfig(session.config)) return null;

  const { config } = session;
  const isActive = isSessionActive(session);
  const hasLocationFailed = config.mode === 'phoneDistance' && session.endReason === 'sensorFailed';
  return (
    <StackScreen
      title={getSessionTitle(session)}
      hasNightThemeButton
      footer={
        isActive ? <ActiveSessionActions session={session} /> : <EndedActions config={config} />
      }
    >
      {hasLocationFailed ? <LocationFailureBanner /> : <SessionBanners session={session} />}
      <UnsavedPhotosBanner />
      {isActive ? (
        <ActivePhoneSession session={session} config={config} />
      ) : (
        <ShotCounter session={session} />
      )}
      <SessionStats session={session} />
    </StackScreen>
  );
}
