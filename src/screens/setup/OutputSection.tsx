import type { ReactElement } from 'react';

import { OUTPUT_METHOD_OPTIONS } from '@/domain/device';
import { OUTPUT_TARGET_OPTIONS } from '@/domain/modes/defineMode';
import { MODES } from '@/domain/modes/modes';
import { findOutputProblem } from '@/domain/modes/outputProblem';
import { selectConnectedDevice } from '@/store/device/deviceSelectors';
import { deviceUpdated } from '@/store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RowCard } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import type { ModeForm } from './useModeForm';
import { IrBrandRow } from '../common/IrBrandRow';

/** The port belongs to the device and applies to every mode. The target belongs to the mode. */
export function OutputSection({ form }: { form: ModeForm }): ReactElement | null {
  const dispatch = useAppDispatch();
  const device = useAppSelector(selectConnectedDevice);
  if (device === undefined) return null;
  const isFixed = device.outputMethod === null;
  const problem = findOutputProblem(device, form.outputTarget);
  return (
    <Section title="Output">
      <RowCard>
        <ChoiceRow
          label="Port"
          options={OUTPUT_METHOD_OPTIONS}
          selection={device.outputMethod}
          disabled={isFixed}
          onSelect={(outputMethod) => dispatch(deviceUpdated({ id: device.id, outputMethod }))}
        />
        {device.outputMethod === 'ir' && <IrBrandRow />}
        {MODES[form.mode].canFireFlash && (
          <ChoiceRow
            label="Fires"
            options={OUTPUT_TARGET_OPTIONS}
            selection={form.outputTarget}
            disabled={isFixed && problem === undefined}
            error={problem}
            onSelect={form.setOutputTarget}
          />
        )}
      </RowCard>
      {isFixed && (
        <Text variant="caption" color="textMuted">
          This trigger’s firmware has no output settings, so it uses its own.
          {form.mode === 'dailyTimer' && ' The daily timer follows the trigger’s own clock.'}
        </Text>
      )}
    </Section>
  );
}
