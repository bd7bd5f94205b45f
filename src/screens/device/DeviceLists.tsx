import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/domain/device';
import { deviceForgotten } from '@/store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveSessions } from '@/store/sessions/sessionSelectors';
import { Card, RowCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { LinkRow } from '@/ui/LinkRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { useConfirmation } from '@/ui/useConfirmation';

const STRONG_RSSI_DBM = -65;
const WEAK_RSSI_DBM = -80;

interface DeviceListProps {
  onSelect: (device: Pick<Device, 'id' | 'name'>) => void;
}

function SignalStrength({ rssiDbm }: { rssiDbm: number }): ReactElement {
  const weakerIcon = rssiDbm > WEAK_RSSI_DBM ? SignalMedium : SignalLow;
  return (
    <View style={styles.signal}>
      <Icon
        icon={rssiDbm > STRONG_RSSI_DBM ? SignalHigh : weakerIcon}
        color="textMuted"
        size={20}
      />
      <Text color="textMuted">−{Math.abs(rssiDbm)} dBm</Text>
    </View>
  );
}

export function NearbyDevices({ onSelect }: DeviceListProps): ReactElement | null {
  const { status, nearbyDevices } = useAppSelector((state) => state.scan);
  const selectedDeviceId = useAppSelector((state) => state.device.selectedDeviceId);
  const devices = nearbyDevices.filter(({ id }) => id !== selectedDeviceId);
  if (status === 'idle') return null;
  return (
    <Section title="Nearby triggers">
      {devices.length === 0 ? (
        <Card>
          <Text color="textMuted">
            {status === 'scanning'
              ? 'Looking for triggers…'
              : 'Nothing new found. Switch the trigger on, bring it close and scan again.'}
          </Text>
        </Card>
      ) : (
        <RowCard>
          {devices.map((device) => (
            <LinkRow
              key={device.id}
              label={device.name}
              detail={<SignalStrength rssiDbm={device.rssiDbm} />}
              onPress={() => onSelect(device)}
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

/** Devices that have been connected before and are not listed elsewhere on the screen. */
export function RememberedDevices({ onSelect }: DeviceListProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { askConfirmation, confirmationDialog } = useConfirmation();
  const { devices, selectedDeviceId } = useAppSelector((state) => state.device);
  const nearbyDevices = useAppSelector((state) => state.scan.nearbyDevices);
  const busyDeviceIds = useAppSelector(selectActiveSessions).map(({ deviceId }) => deviceId);
  const listedIds = [selectedDeviceId, ...nearbyDevices.map(({ id }) => id)];
  const otherDevices = devices.filter(
    ({ id, lastConnected }) => lastConnected !== null && !listedIds.includes(id),
  );
  if (otherDevices.length === 0) return null;

  function confirmForget({ id, name }: Device): void {
    askConfirmation({
      title: `Forget ${name}?`,
      message: 'You can find it again with Scan.',
      confirmLabel: 'Forget',
      onConfirm: () => dispatch(deviceForgotten(id)),
    });
  }

  return (
    <Section title="Your triggers">
      <RowCard>
        {otherDevices.map((device) => {
          const isBusy = busyDeviceIds.includes(device.id);
          return (
            <LinkRow
              key={device.id}
              label={device.name}
              caption={isBusy ? 'Session in progress' : 'Tap to connect'}
              action={
                !isBusy && (
                  <IconButton
                    icon={X}
                    label={`Forget ${device.name}`}
                    onPress={() => confirmForget(device)}
                  />
                )
              }
              onPress={() => onSelect(device)}
            />
          );
        })}
      </RowCard>
      {confirmationDialog}
    </Section>
  );
}

const styles = StyleSheet.create({
  signal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
