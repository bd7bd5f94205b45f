import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import type { SettingsPage } from '@/services/permissions';
import type { PositionFailure } from '@/store/findCurrentPosition';
import { useAppSelector } from '@/store/hooks';
import { selectIsPermissionDenied } from '@/store/permissionsSlice';
import { Banner } from '@/ui/Banner';

import type { GpsStatus } from './useLocationInput';
import { useServices } from '../common/useServices';

const FAILURE_TEXTS: Record<
  PositionFailure,
  { title: string; message: string; page: SettingsPage }
> = {
  denied: {
    title: 'Allow location access',
    message: 'Sun and moon times depend on where you are. You can also type the coordinates.',
    page: 'app',
  },
  unavailable: {
    title: 'Couldn’t find your position',
    message:
      'Check that location services are on and try again under open sky, or type the coordinates.',
    page: 'locationServices',
  },
};

export function GpsBanner({ status }: { status: GpsStatus }): ReactElement | null {
  const { permissions } = useServices();
  const isStillDenied = useAppSelector((state) => selectIsPermissionDenied(state, 'location'));
  const isVisible = status === 'unavailable' || (status === 'denied' && isStillDenied);
  if (!isVisible) return null;
  const { page, ...text } = FAILURE_TEXTS[status];
  return (
    <Banner
      {...text}
      icon={MapPinOff}
      action={{ label: 'Open settings', onPress: () => void permissions.openSettings(page) }}
    />
  );
}
