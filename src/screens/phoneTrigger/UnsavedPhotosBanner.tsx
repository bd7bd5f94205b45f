import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';

import { formatCount } from '@/domain/format/formatNumber';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryPhotoSaves } from '@/store/phone/photos';
import { settingsChanged } from '@/store/settingsSlice';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useConfirmation } from '@/ui/useConfirmation';

/** The OS can delete a temporary file, and no retry then succeeds. */
function DiscardButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { askConfirmation, confirmationDialog } = useConfirmation();

  function confirmDiscard(): void {
    askConfirmation({
      title: 'Discard the unsaved photos?',
      message: 'They are not in your library, and can’t be brought back.',
      confirmLabel: 'Discard',
      onConfirm: () => dispatch(settingsChanged({ unsavedPhotoUris: [] })),
    });
  }

  return (
    <>
      <Button variant="danger" label="Discard unsaved photos" onPress={confirmDiscard} />
      {confirmationDialog}
    </>
  );
}

function RetryBanner({ photoCount }: { photoCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const [hasRetried, setHasRetried] = useState(false);

  async function retrySaves(): Promise<void> {
    await dispatch(retryPhotoSaves());
    setHasRetried(true);
  }

  return (
    <>
      <Banner
        tone="danger"
        icon={ImageOff}
        title={`${formatCount(photoCount, 'photo')} ${hasRetried ? 'still ' : ''}not saved`}
        message="Free some space on the phone, and check that the app may add photos."
        action={{ label: 'Save again', onPress: () => void retrySaves() }}
      />
      {hasRetried && <DiscardButton />}
    </>
  );
}

export function UnsavedPhotosBanner(): ReactElement | null {
  const photoCount = useAppSelector((state) => state.settings.unsavedPhotoUris.length);
  return photoCount === 0 ? null : <RetryBanner photoCount={photoCount} />;
}
