import type { ReactElement } from 'react';

import type { ModeConfig } from '@/domain/modes/modes';
import { checkPlan } from '@/domain/planning/checkPlan';
import type { Correction } from '@/domain/planning/planWarning';
import { selectConnectedDevice } from '@/store/device/deviceSelectors';
import { deviceUpdated } from '@/store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';
import { Banner } from '@/ui/Banner';

interface PlanWarningsProps {
  config: ModeConfig;
  onCorrectConfig: (config: ModeConfig) => void;
}

export function PlanWarnings({ config, onCorrectConfig }: PlanWarningsProps): ReactElement[] {
  const dispatch = useAppDispatch();
  const device = useAppSelector(selectConnectedDevice);
  const profile = useAppSelector((state) => state.settings.cameraProfile);
  const warnings = checkPlan({ config, profile, outputMethod: device?.outputMethod ?? null });

  function applyCorrection({ changes }: Correction): void {
    if (changes.config) onCorrectConfig(changes.config);
    if (changes.profile) dispatch(settingsChanged({ cameraProfile: changes.profile }));
    if (changes.outputMethod && device) {
      dispatch(deviceUpdated({ id: device.id, outputMethod: changes.outputMethod }));
    }
  }

  return warnings.map(({ code, title, message, correction }) => (
    <Banner
      key={code}
      title={title}
      message={message}
      action={
        correction
          ? { label: correction.label, onPress: () => applyCorrection(correction) }
          : undefined
      }
    />
  ));
}
