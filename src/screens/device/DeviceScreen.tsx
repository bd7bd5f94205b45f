import { useIsFocused, useRouter } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactElement, useEffect, useRef } from 'react';

import type { Device } from '@/domain/device';
import { selectIsConnected, selectSelectedDevice } from '@/store/device/deviceSelectors';
import { deviceSelected } from '@/store/device/deviceSlice';
import { startScan } from '@/store/device/scanListener';
import { scanFinished } from '@/store/device/scanSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestPermission } from '@/store/permissionThunks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

import { BluetoothBanner } from './BluetoothBanner';
import { DeviceCard } from './DeviceCard';
import { NearbyDevices, RememberedDevices } from './DeviceLists';
import { ForeignSessionBanner } from '../common/ForeignSessionBanner';
import { TabScreen } from '../common/TabScreen';

function ScanButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isScanning = useAppSelector((state) => state.scan.status === 'scanning');
  const isBluetoothOn = useAppSelector((state) => state.device.bluetoothState === 'on');
  if (isScanning)
    return (
      <Button variant="secondary" label="Stop scanning" onPress={() => dispatch(scanFinished())} />
    );
  return (
    <Button label="Scan" disabled={!isBluetoothOn} onPress={() => void dispatch(startScan())} />
  );
}

export function DeviceScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const isFocused = useIsFocused();
  const device = useAppSelector(selectSelectedDevice);
  const isConnected = useAppSelector(selectIsConnected);
  const hasUserChosen = useRef(false);

  // A connection that the user asked for leads on to Modes. An automatic reconnect does not.
  useEffect(() => {
    if (!isConnected) return;
    if (hasUserChosen.current && isFocused) router.navigate('/modes');
    hasUserChosen.current = false;
  }, [isConnected, isFocused, router]);

  async function connectDevice({ id, name }: Pick<Device, 'id' | 'name'>): Promise<void> {
    if (!(await dispatch(requestPermission('bluetooth')))) return;
    hasUserChosen.current = true;
    dispatch(deviceSelected({ id, name }));
  }

  return (
    <TabScreen title="Device" footer={<ScanButton />}>
      <BluetoothBanner />
      <ForeignSessionBanner />
      {device ? (
        <DeviceCard device={device} />
      ) : (
        <Card>
          <EmptyState
            icon={Bluetooth}
            title="No trigger connected"
            message="Switch your trigger on and tap Scan. The app uses Bluetooth to find it."
          />
        </Card>
      )}
      <NearbyDevices onSelect={connectDevice} />
      <RememberedDevices onSelect={connectDevice} />
    </TabScreen>
  );
}
