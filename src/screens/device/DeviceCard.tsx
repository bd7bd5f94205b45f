import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Device, OUTPUT_METHOD_OPTIONS } from '@/domain/device';
import { type Connection, deviceDeselected } from '@/store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Stats } from '@/ui/Stats';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

const STATUS_LABELS: Record<Connection['status'], string> = {
  disconnected: 'Disconnected',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  connected: 'Connected',
};

export function DeviceCard({ device }: { device: Device }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.device.connection.status);
  const isConnected = status === 'connected';
  const port = OUTPUT_METHOD_OPTIONS.find(({ value }) => value === device.outputMethod);
  return (
    <Card>
      <View style={styles.header}>
        <Icon icon={isConnected ? BluetoothConnected : BluetoothSearching} size={30} />
        <View style={styles.name}>
          <Text variant="title">{device.name}</Text>
          <Text aria-live="polite" variant="label" color={isConnected ? 'success' : 'textMuted'}>
            {STATUS_LABELS[status]}
          </Text>
        </View>
      </View>
      {isConnected && (
        <Stats
          stats={[
            { label: 'Battery', value: `${device.batteryPct}%` },
            { label: 'Port', value: port?.label ?? 'Unknown' },
            { label: 'Firmware', value: device.firmware ?? 'Unknown' },
          ]}
        />
      )}
      <Button
        variant="secondary"
        label={isConnected ? 'Disconnect' : 'Cancel'}
        onPress={() => dispatch(deviceDeselected())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1, gap: 2 },
});
