import { useRouter } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { INTERVAL_MODES } from '@/domain/modes/intervalModes';
import { PHONE_MODES } from '@/domain/modes/phoneModes';
import { RELEASE_MODES } from '@/domain/modes/releaseModes';
import { SENSOR_MODES } from '@/domain/modes/sensorModes';
import { selectIsConnected } from '@/store/device/deviceSelectors';
import { useAppSelector } from '@/store/hooks';
import { RowCard } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { LinkRow } from '@/ui/LinkRow';
import { Section } from '@/ui/Section';

import { ModeGrid } from './ModeGrid';
import { ForeignSessionBanner } from '../common/ForeignSessionBanner';
import { TabScreen } from '../common/TabScreen';

export function ModesScreen(): ReactElement {
  const router = useRouter();
  const isConnected = useAppSelector(selectIsConnected);
  return (
    <TabScreen
      title="Modes"
      headerAction={
        <Chip icon={Bookmark} label="Presets" onPress={() => router.push('/presets')} />
      }
    >
      {!isConnected && (
        <RowCard>
          <LinkRow
            icon={BluetoothOff}
            label="Connect a trigger"
            caption="The dimmed modes need one"
            onPress={() => router.navigate('/')}
          />
        </RowCard>
      )}
      <ForeignSessionBanner />
      <Section title="Intervalometer">
        <ModeGrid
          modes={[RELEASE_MODES.single, ...Object.values(INTERVAL_MODES)]}
          needsDevice={!isConnected}
        />
      </Section>
      <Section title="Device Sensors">
        <ModeGrid modes={Object.values(SENSOR_MODES)} needsDevice={!isConnected} />
      </Section>
      <Section title="Phone Sensors">
        <ModeGrid modes={Object.values(PHONE_MODES)} needsDevice={false} />
        <RowCard>
          <LinkRow
            icon={Camera}
            label="Selfie remote"
            caption="Shoot with the phone’s own camera"
            onPress={() => router.push('/selfie')}
          />
        </RowCard>
      </Section>
    </TabScreen>
  );
}
