import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';

import type { Device } from '@/domain/device';
import type { Session } from '@/domain/sessions/session';
import { selectBluetoothProblem } from '@/store/device/deviceSelectors';
import { deviceSelected } from '@/store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner, type BannerProps } from '@/ui/Banner';

import { formatWholeSeconds } from '../common/sessionText';
import { useNow } from '../common/useNow';
import { BluetoothBanner } from '../device/BluetoothBanner';

function describeDisconnection(session: Session, isSilent: boolean, nowMs: number): BannerProps {
  if (session.kind !== 'device') {
    return { title: 'The trigger is disconnected', message: 'Nothing fires until it is back.' };
  }
  if (session.isStopRequested) {
    return {
      title: 'The trigger is still shooting',
      message: 'It will stop as soon as the phone reaches it again.',
    };
  }
  if (!session.isStartConfirmed) {
    return {
      title: 'The trigger hasn’t confirmed the start',
      message: 'Move closer, and the app will check whether it began.',
    };
  }
  return {
    title: isSilent ? 'The trigger isn’t answering' : 'Disconnected, session continues',
    message: `Last count confirmed ${formatWholeSeconds(Math.max(nowMs - session.confirmedAt, 0))} ago`,
  };
}

/** For an active session whose device is not connected. */
export function ConnectionBanner({
  session,
  device,
}: {
  session: Session;
  device: Device;
}): ReactElement {
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const isSelected = useAppSelector((state) => state.device.selectedDeviceId === device.id);
  const isSilent = useAppSelector((state) => state.device.connection.problem === 'notAnswering');
  const hasBluetoothProblem = useAppSelector(selectBluetoothProblem) !== null;
  const connectAction = {
    label: `Connect to ${device.name}`,
    onPress: () => dispatch(deviceSelected(device)),
  };
  return (
    <>
      <Banner
        icon={BluetoothOff}
        {...describeDisconnection(session, isSelected && isSilent, nowMs)}
        action={isSelected ? undefined : connectAction}
      />
      {hasBluetoothProblem && <BluetoothBanner />}
    </>
  );
}
