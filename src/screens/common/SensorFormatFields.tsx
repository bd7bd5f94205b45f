import type { ReactElement } from 'react';

import type { SensorFormat } from '@/domain/calculators/sensorFormat';
import { createQuantityField, type Option } from '@/domain/forms/fields';
import { settingsSchema } from '@/domain/settings';
import { useAppDispatch, useAppSelector, useInitialSelection } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';
import { RowCard } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ChoiceRow';

import { FormFields } from '../form/FormFields';
import { useFieldsForm } from '../form/useFieldsForm';
import { useOnValidValues } from '../form/useOnValidValues';

const FORMAT_OPTIONS: Option<SensorFormat>[] = [
  { value: 'fullFrame', label: 'Full frame' },
  { value: 'apsC', label: 'APS-C' },
  { value: 'mft', label: 'MFT' },
  { value: 'custom', label: 'Custom' },
];

const cocSchema = settingsSchema.pick({ customCocMm: true });
const COC_FIELDS = [
  createQuantityField(cocSchema, 'customCocMm', 'Circle of confusion', 'circleOfConfusion'),
];

function CustomCocField(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useFieldsForm(
    COC_FIELDS,
    cocSchema,
    useInitialSelection((state) => state.settings),
  );
  useOnValidValues(form.values, (values) => dispatch(settingsChanged(values)));
  return <FormFields form={form} />;
}

/** Edits the sensor format in Settings, which every calculator follows. */
export function SensorFormatFields(): ReactElement {
  const dispatch = useAppDispatch();
  const selection = useAppSelector((state) => state.settings.sensorFormat);
  return (
    <>
      <RowCard>
        <ChoiceRow
          label="Sensor format"
          options={FORMAT_OPTIONS}
          selection={selection}
          onSelect={(sensorFormat) => dispatch(settingsChanged({ sensorFormat }))}
        />
      </RowCard>
      {selection === 'custom' && <CustomCocField />}
    </>
  );
}
