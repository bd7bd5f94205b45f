import { type ReactElement, useEffect, useState } from 'react';

import { formatCount } from '@/domain/format/formatNumber';
import { selectIsConnected, selectSelectedDevice } from '@/store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDeviceSession, selectStartBlocker } from '@/store/sessions/sessionSelectors';
import { endSingleShotRun, fireSingleShot } from '@/store/sessions/singleShots';

import { RemoteButton } from './RemoteButton';
import { useServices } from '../common/useServices';

export function SingleShotControl(): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [hasMissed, setHasMissed] = useState(false);
  const session = useAppSelector(selectDeviceSession);
  const run = session?.kind === 'singleShots' ? session : undefined;
  const canFire = useAppSelector((state) =>
    run ? selectIsConnected(state) : selectStartBlocker(state) === null,
  );
  const outputMethod = useAppSelector((state) => selectSelectedDevice(state)?.outputMethod);
  const irBrand = useAppSelector((state) => state.settings.irBrand);

  // A run ends with the screen, and when the output changes, which only a new run configures.
  useEffect(() => () => dispatch(endSingleShotRun()), [dispatch, outputMethod, irBrand]);

  async function fireShot(): Promise<void> {
    const isConfirmed = await dispatch(fireSingleShot());
    setHasMissed(!isConfirmed);
    if (!isConfirmed) haptics.playFeedback('error');
  }

  return (
    <RemoteButton
      label="Fire"
      status={run && formatCount(run.shotsTaken, 'shot')}
      error={
        hasMissed ? 'The trigger didn’t confirm that shot. Move closer and try again.' : undefined
      }
      disabled={!canFire}
      onPress={() => void fireShot()}
    />
  );
}
