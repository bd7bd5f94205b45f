import type { ReactElement } from 'react';

import { formatCount } from '@/domain/format/formatNumber';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { stopForeignSession } from '@/store/sessions/stopSession';
import { Banner } from '@/ui/Banner';
import { useConfirmation } from '@/ui/useConfirmation';

export function ForeignSessionBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const foreignSession = useAppSelector((state) => state.device.connection.foreignSession);
  const { askConfirmation, confirmationDialog } = useConfirmation();
  if (foreignSession === null) return null;

  function confirmStop(): void {
    askConfirmation({
      title: 'Stop that session?',
      message: 'It may be someone else’s shoot, and it can’t be resumed.',
      confirmLabel: 'Stop session',
      onConfirm: () => dispatch(stopForeignSession()),
    });
  }

  return (
    <>
      <Banner
        title="Running a session started elsewhere"
        message={`${formatCount(foreignSession.shotCount, 'shot')} so far. The trigger runs one session at a time.`}
        action={{ label: 'Stop it', onPress: confirmStop }}
      />
      {confirmationDialog}
    </>
  );
}
