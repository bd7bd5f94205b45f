import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';

import type { SettingsPage } from '@/services/permissions';
import { type BluetoothProblem, selectBluetoothProblem } from '@/store/device/deviceSelectors';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { Banner } from '@/ui/Banner';

import { useServices } from '../common/useServices';

type Problem =
  BluetoothProblem | 'locationServicesOff' | 'scanFailed' | 'connectFailed' | 'notAnswering';

const PROBLEM_TEXTS: Record<Problem, { title: string; message: string; page?: SettingsPage }> = {
  off: {
    title: 'Turn on Bluetooth',
    message: 'The app needs it to reach your trigger. Tools and phone sensors work without it.',
    page: 'bluetooth',
  },
  unauthorized: {
    title: 'Allow Bluetooth access',
    message: 'The app needs it to find your trigger and connect to it.',
    page: 'app',
  },
  unsupported: {
    title: 'This phone has no Bluetooth LE',
    message: 'You can still use the tools and the phone sensors.',
  },
  locationServicesOff: {
    title: 'Turn on location services',
    message: 'This version of Android finds Bluetooth devices only while they are on.',
    page: 'locationServices',
  },
  scanFailed: { title: 'Couldn’t scan', message: 'Wait half a minute, then scan again.' },
  connectFailed: {
    title: 'Couldn’t connect',
    message: 'Check that the trigger is on, nearby and not connected to another phone.',
  },
  notAnswering: { title: 'The trigger isn’t answering', message: 'Move closer and try again.' },
};

function selectProblem(state: RootState): Problem | null {
  const { errorCode } = state.scan;
  const scanProblem =
    errorCode === null || errorCode === 'locationServicesOff' ? errorCode : 'scanFailed';
  return selectBluetoothProblem(state) ?? scanProblem ?? state.device.connection.problem;
}

export function BluetoothBanner(): ReactElement | null {
  const { permissions } = useServices();
  const problem = useAppSelector(selectProblem);
  if (problem === null) return null;
  const { page, ...text } = PROBLEM_TEXTS[problem];
  const action = page && {
    label: 'Open settings',
    onPress: () => void permissions.openSettings(page),
  };
  return <Banner icon={BluetoothOff} {...text} action={action} />;
}
