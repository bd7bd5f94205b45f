import type { ReactElement } from 'react';

import { calculateFallTimeMs, VALVE_FIELDS, valveSchema } from '@/domain/droplet/fallTime';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Stats } from '@/ui/Stats';

import { FormFields } from '../form/FormFields';
import { useCalculatorForm } from '../tools/useCalculatorForm';

interface DelayEstimateProps {
  onAdopt: (fallTimeMs: number) => void;
  onSetRange: (fallTimeMs: number) => void;
}

export function DelayEstimate({ onAdopt, onSetRange }: DelayEstimateProps): ReactElement {
  const form = useCalculatorForm('valve', VALVE_FIELDS, valveSchema);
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
