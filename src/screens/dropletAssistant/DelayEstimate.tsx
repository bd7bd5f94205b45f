import type { ReactElement } from 'react';

import { calculateFallTimeMs, VALVE_FIELDS, valveSchema } from '@/domain/droplet/fallTime';
import { calculatorInputsChanged } from '@/store/calculatorsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Stats } from '@/ui/Stats';

import { FormFields } from '../form/FormFields';
import { useFieldsForm } from '../form/useFieldsForm';
import { useOnValidValues } from '../form/useOnValidValues';

interface DelayEstimateProps {
  onAdopt: (fallTimeMs: number) => void;
  onSetRange: (fallTimeMs: number) => void;
}

export function DelayEstimate({ onAdopt, onSetRange }: DelayEstimateProps): ReactElement {
  const dispatch = useAppDispatch();
  const storedValve = useAppSelector((state) => state.calculators.valve);
  const form = useFieldsForm(VALVE_FIELDS, valveSchema, storedValve);
  useOnValidValues(form.values, (valve) => dispatch(calculatorInputsChanged({ valve })));
  const fallTimeMs = form.values && calculateFallTimeMs(form.values.heightM);
  return (
    <Section title="Estimate">
      <FormFields form={form} />
      {fallTimeMs !== null && (
        <Card>
          <Stats stats={[{ label: 'Fall time', value: `${fallTimeMs} ms` }]} />
          <ButtonRow>
            <Button variant="secondary" label="Use as delay" onPress={() => onAdopt(fallTimeMs)} />
            <Button variant="secondary" label="Set range" onPress={() => onSetRange(fallTimeMs)} />
          </ButtonRow>
        </Card>
      )}
    </Section>
  );
}
