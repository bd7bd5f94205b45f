import { type ReactElement, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPermissionDenied } from '@/store/permissionsSlice';
import { PHOTO_PERMISSIONS, requestPermissions } from '@/store/phone/phonePermissions';
import { countdownCleared, selfieOpened } from '@/store/phone/phoneSlice';
import { requestSelfie } from '@/store/phone/selfie';
import { ShutterButton } from '@/ui/ShutterButton';

import { SelfieCamera } from './SelfieCamera';
import { StackScreen } from '../common/StackScreen';
import { PermissionNotice } from '../phoneTrigger/PermissionNotice';
import { UnsavedPhotosBanner } from '../phoneTrigger/UnsavedPhotosBanner';

const SHUTTER_SIZE = 104;

function SelfieShutter({ disabled }: { disabled: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const isCountingDown = useAppSelector((state) => state.phone.countdown !== null);
  return (
    <ShutterButton
      label={isCountingDown ? 'Cancel' : 'Shoot'}
      size={SHUTTER_SIZE}
      isActive={isCountingDown}
      disabled={disabled}
      onPress={() => dispatch(isCountingDown ? countdownCleared() : requestSelfie())}
    />
  );
}

export function SelfieScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [hasAsked, setHasAsked] = useState(false);
  const isDenied = useAppSelector((state) =>
    PHOTO_PERMISSIONS.some((name) => selectIsPermissionDenied(state, name)),
  );
  const isPermitted = hasAsked && !isDenied;

  useEffect(() => {
    dispatch(selfieOpened());
    void dispatch(requestPermissions(PHOTO_PERMISSIONS)).then(() => setHasAsked(true));
  }, [dispatch]);

  return (
    <StackScreen
      title="Selfie remote"
      helpPage="selfie"
      footer={<SelfieShutter disabled={!isPermitted} />}
    >
      <UnsavedPhotosBanner />
      {isPermitted ? <SelfieCamera /> : <PermissionNotice names={PHOTO_PERMISSIONS} />}
    </StackScreen>
  );
}
