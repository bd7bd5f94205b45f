import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { historyEntriesDeleted } from '@/store/historySlice';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { useConfirmation } from '@/ui/useConfirmation';

export function DeleteEntryButton({ sessionId }: { sessionId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { askConfirmation, confirmationDialog } = useConfirmation();

  function confirmDelete(): void {
    askConfirmation({
      title: 'Delete this entry?',
      message: 'Your photos and presets are not affected.',
      confirmLabel: 'Delete',
      onConfirm() {
        router.back();
        dispatch(historyEntriesDeleted([sessionId]));
      },
    });
  }

  return (
    <>
      <Button variant="danger" label="Delete from History" onPress={confirmDelete} />
      {confirmationDialog}
    </>
  );
}
