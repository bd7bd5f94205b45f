import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { getEndNotificationTime } from '@/domain/sessions/endNotification';
import type { Session } from '@/domain/sessions/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestPermission } from '@/store/permissionThunks';
import { Banner } from '@/ui/Banner';

import { useServices } from '../common/useServices';

/** Says so if the session's end notification will not arrive, or may arrive late. */
export function NotificationBanner({ session }: { session: Session }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const deniedNames = useAppSelector((state) => state.permissions.deniedNames);
  const notifyEnd = useAppSelector((state) => state.settings.notifyEnd);
  if (getEndNotificationTime(session, notifyEnd) === null) return null;

  if (deniedNames.includes('notifications')) {
    return (
      <Banner
        icon={BellOff}
        title="Notifications are off"
        message="Allow them to be told when the session ends."
        action={{ label: 'Open settings', onPress: () => void permissions.openSettings('app') }}
      />
    );
  }
  if (!deniedNames.includes('exactAlarms')) return null;
  return (
    <Banner
      icon={BellOff}
      title="The end notification may be late"
      message="Allow alarms and reminders to get it on time."
      action={{ label: 'Allow', onPress: () => void dispatch(requestPermission('exactAlarms')) }}
    />
  );
}
