import { useRouter } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectDeviceSession, selectStartBlocker } from '@/store/sessions/sessionSelectors';
import { Banner } from '@/ui/Banner';

import { ForeignSessionBanner } from './ForeignSessionBanner';

/** Says why the trigger cannot take a new session, if it cannot. */
export function StartBlockerBanner(): ReactElement | null {
  const router = useRouter();
  const blocker = useAppSelector(selectStartBlocker);
  const sessionId = useAppSelector((state) => selectDeviceSession(state)?.id);
  switch (blocker) {
    case 'disconnected':
      return (
        <Banner
          icon={BluetoothOff}
          title="No trigger is connected"
          action={{ label: 'Connect a trigger', onPress: () => router.dismissTo('/') }}
        />
      );
    case 'ownSession':
      return (
        <Banner
          title="The trigger is busy"
          message="It runs one session at a time."
          action={{
            label: 'Open the session',
            onPress: () => router.replace(`/session/${sessionId}`),
          }}
        />
      );
    case 'foreignSession':
      return <ForeignSessionBanner />;
    case null:
      return null;
  }
}
