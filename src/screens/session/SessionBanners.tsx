import type { ReactElement } from 'react';

import type { Session } from '@/domain/sessions/session';
import { selectDeviceById } from '@/store/device/deviceSelectors';
import { useAppSelector } from '@/store/hooks';
import { selectIsSessionConnected } from '@/store/sessions/sessionSelectors';
import { Banner } from '@/ui/Banner';

import { ConnectionBanner } from './ConnectionBanner';
import { LowBatteryBanner } from '../common/LowBatteryBanner';
import { describeDeviceError, describeOutcome } from '../common/sessionText';

/** What threatens an active session, or what went wrong with an ended one. */
export function SessionBanners({ session }: { session: Session }): ReactElement | null {
  const device = useAppSelector((state) => selectDeviceById(state, session.deviceId));
  const isConnected = useAppSelector((state) => selectIsSessionConnected(state, session.id));
  const outcome = describeOutcome(session);
  if (outcome) return outcome.message === undefined ? null : <Banner tone="danger" {...outcome} />;
  return (
    <>
      {device && !isConnected && <ConnectionBanner session={session} device={device} />}
      {session.errorCode !== null && (
        <Banner title={describeDeviceError(session.errorCode).title} />
      )}
      <LowBatteryBanner device={device} />
    </>
  );
}
