import type { ReactElement } from 'react';

import { STAR_SCAPE_FIELDS, starScapeSchema } from '@/domain/calculators/calculatorInputs';
import {
  calculate500RuleExposureS,
  calculateNpfRuleExposureS,
  calculatePixelPitchUm,
} from '@/domain/calculators/starScape';
import { formatDecimal } from '@/domain/format/formatNumber';
import { Card } from '@/ui/Card';
import { Stats } from '@/ui/Stats';
import { Text } from '@/ui/Text';

import { SensorFormatFields } from '../common/SensorFormatFields';
import { FormFields } from '../form/FormFields';
import { CalculatorScreen } from '../tools/CalculatorScreen';
import { NO_RESULT } from '../tools/Results';
import { useCalculatorForm } from '../tools/useCalculatorForm';
import { useSensorGeometry } from '../tools/useSensorGeometry';

function formatResult(value: number | null, unit: string): string {
  return value === null ? NO_RESULT : `${value.toFixed(1)} ${unit}`;
}

export function StarScapeScreen(): ReactElement {
  const form = useCalculatorForm('starScape', STAR_SCAPE_FIELDS, starScapeSchema);
  const sensor = useSensorGeometry();
  const input = form.values && {
    ...form.values,
    pixelPitchUm: calculatePixelPitchUm(form.values.megapixels, sensor),
  };
  const rule500ExposureS =
    input && calculate500RuleExposureS(input.focalLengthMm, sensor.cropFactor);
  const npfExposureS = input && calculateNpfRuleExposureS(input);
  return (
    <CalculatorScreen
      title="Star-scape"
      helpPage="starScape"
      results={[
        { label: '500 rule', value: formatResult(rule500ExposureS, 's') },
        { label: 'NPF rule', value: formatResult(npfExposureS, 's') },
      ]}
    >
      <Text variant="caption" color="textMuted">
        The 500 rule hides trails at normal viewing size. The NPF rule keeps stars pinpoint when you
        zoom in.
      </Text>
      <FormFields form={form} />
      <SensorFormatFields />
      <Card>
        <Stats
          stats={[
            { label: 'Crop factor', value: `${formatDecimal(sensor.cropFactor, 2)}×` },
            { label: 'Pixel pitch', value: formatResult(input && input.pixelPitchUm, 'µm') },
          ]}
        />
      </Card>
    </CalculatorScreen>
  );
}
