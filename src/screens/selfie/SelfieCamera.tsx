import { type ReactElement, useEffect, useState } from 'react';

import { selectIsConnected } from '@/store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { phoneUpdated } from '@/store/phone/phoneSlice';
import { selectFollowsDeviceShots, startSelfieRemote } from '@/store/phone/selfie';
import { Banner } from '@/ui/Banner';
import { RowCard } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { SwitchRow } from '@/ui/SwitchRow';

import { useServices } from '../common/useServices';
import { CameraView, type Framing } from '../phoneTrigger/CameraView';
import { ShotProblemBanner } from '../phoneTrigger/ShotProblemBanner';
import { useIsScreenVisible } from '../phoneTrigger/useIsScreenVisible';

const PREVIEW_HEIGHT_SHARE = 0.5;

const COUNTDOWN_OPTIONS = [
  { value: '0', label: 'Off' },
  { value: '3', label: '3 s' },
  { value: '10', label: '10 s' },
];

function SelfieSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const countdownS = useAppSelector((state) => state.phone.selfieCountdownS);
  const isConnected = useAppSelector(selectIsConnected);
  const isFollowing = useAppSelector(selectFollowsDeviceShots);
  return (
    <RowCard>
      <ChoiceRow
        label="Self-timer"
        options={COUNTDOWN_OPTIONS}
        selection={String(countdownS)}
        onSelect={(value) => dispatch(phoneUpdated({ selfieCountdownS: Number(value) }))}
      />
      {isConnected && (
        <SwitchRow
          label="Fire with the trigger"
          caption="For a hand wave, start PIR first"
          isOn={isFollowing}
          onChange={(followsDeviceShots) => dispatch(phoneUpdated({ followsDeviceShots }))}
        />
      )}
    </RowCard>
  );
}

/** Requires the camera permission. The remote runs for as long as this is visible. */
export function SelfieCamera(): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [framing, setFraming] = useState<Framing>({ camera: 'front', zoom: 1 });
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = useIsScreenVisible() && !hasFailed;

  useEffect(() => {
    if (isRunning) return dispatch(startSelfieRemote());
  }, [dispatch, isRunning]);

  function handleError(error: Error): void {
    crashReporter.captureError(error);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        title="The camera stopped"
        message="Close other apps that may be using it."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <>
      <ShotProblemBanner />
      <CameraView
        framing={framing}
        heightShare={PREVIEW_HEIGHT_SHARE}
        onFramingChange={setFraming}
        onError={handleError}
      />
      <SelfieSettings />
    </>
  );
}
