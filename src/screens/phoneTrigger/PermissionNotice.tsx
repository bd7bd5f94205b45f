import { type ReactElement, useEffect, useState } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectIsPermissionDenied } from '@/store/permissionsSlice';
import type { PhonePermission } from '@/store/phone/phonePermissions';
import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';

import { useServices } from '../common/useServices';

const PERMISSION_TEXTS: Record<PhonePermission, { denial: string; reason: string }> = {
  camera: {
    denial: 'Camera access is off',
    reason: 'This needs the camera to see the scene. No image leaves the phone.',
  },
  photoLibrary: {
    denial: 'Saving photos is off',
    reason: 'The app needs to add the photos that it takes to your library.',
  },
  microphone: {
    denial: 'Microphone access is off',
    reason: 'This needs the microphone to listen. No audio is stored or leaves the phone.',
  },
  motion: {
    denial: 'Motion access is off',
    reason: 'This needs the motion sensor to feel a knock or a shake.',
  },
  preciseLocation: {
    denial: 'Precise location is off',
    reason: 'This needs your precise location to measure the distance. Your route is not stored.',
  },
};

/** Shown until the permission is granted, so that it is on screen when the system asks. */
function PermissionReason({ name }: { name: PhonePermission }): ReactElement | null {
  const { permissions } = useServices();
  const [isGranted, setIsGranted] = useState(true);
  useEffect(() => void permissions.hasPermission(name).then(setIsGranted), [permissions, name]);
  if (isGranted) return null;
  return (
    <Text variant="caption" color="textMuted">
      {PERMISSION_TEXTS[name].reason}
    </Text>
  );
}

/** The first denial among `names` with its remedy, or else the reasons for those not yet granted. */
export function PermissionNotice({
  names,
}: {
  names: PhonePermission[];
}): ReactElement | ReactElement[] {
  const { permissions } = useServices();
  const deniedName = useAppSelector((state) =>
    names.find((name) => selectIsPermissionDenied(state, name)),
  );
  if (deniedName === undefined)
    return names.map((name) => <PermissionReason key={name} name={name} />);
  return (
    <Banner
      tone="danger"
      title={PERMISSION_TEXTS[deniedName].denial}
      message={PERMISSION_TEXTS[deniedName].reason}
      action={{ label: 'Open settings', onPress: () => void permissions.openSettings('app') }}
    />
  );
}
