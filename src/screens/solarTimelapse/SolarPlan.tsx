import type { ReactElement } from 'react';

import { applySolarStart, type SolarStart } from '@/domain/calculators/solarStart';
import type { ModeConfig } from '@/domain/modes/modes';
import { isLongSession } from '@/domain/sessions/sessionTiming';
import { selectConnectedDevice } from '@/store/device/deviceSelectors';
import { useAppSelector } from '@/store/hooks';

import { LowBatteryBanner } from '../common/LowBatteryBanner';
import { useNow } from '../common/useNow';
import { PlanSection } from '../plan/PlanSection';

/** The plan of a session that starts now and waits for `start`. */
export function SolarPlan({
  config,
  start,
}: {
  config: ModeConfig;
  start: SolarStart;
}): ReactElement | null {
  const device = useAppSelector(selectConnectedDevice);
  const delayedConfig = applySolarStart(config, start, useNow());
  if (delayedConfig === null) return null;
  // ModeFields already warns about a session that is long without the wait.
  const isLongDueToDelay = isLongSession(delayedConfig) && !isLongSession(config);
  return (
    <>
      {isLongDueToDelay && <LowBatteryBanner device={device} />}
      <PlanSection config={delayedConfig} />
    </>
  );
}
