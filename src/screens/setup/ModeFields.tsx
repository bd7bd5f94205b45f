import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import { isLongSession } from '@/domain/sessions/sessionTiming';
import { selectConnectedDevice } from '@/store/device/deviceSelectors';
import { useAppSelector } from '@/store/hooks';
import { Text } from '@/ui/Text';

import type { ModeForm } from './useModeForm';
import { LowBatteryBanner } from '../common/LowBatteryBanner';
import { FormFields } from '../form/FormFields';
import { PlanWarnings } from '../plan/PlanWarnings';
import { PresetPicker } from '../presets/PresetPicker';

/** What the mode is for, its presets, its fields, and the warnings about their values. */
export function ModeFields({ form }: { form: ModeForm }): ReactElement {
  const { mode, config } = form;
  const device = useAppSelector(selectConnectedDevice);
  return (
    <>
      <Text variant="caption" color="textMuted">
        {MODES[mode].summary}
      </Text>
      <PresetPicker mode={mode} config={config} onPick={form.loadConfig} />
      <FormFields form={form.paramsForm} />
      {config && <PlanWarnings config={config} onCorrectConfig={form.loadConfig} />}
      {config && isLongSession(config) && <LowBatteryBanner device={device} />}
    </>
  );
}
