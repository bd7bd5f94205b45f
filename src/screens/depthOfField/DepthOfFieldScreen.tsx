import type { ReactElement } from 'react';

import { DEPTH_OF_FIELD_FIELDS, depthOfFieldSchema } from '@/domain/calculators/calculatorInputs';
import { calculateDepthOfField } from '@/domain/calculators/depthOfField';
import { formatFocusDistance } from '@/domain/calculators/formatFocusDistance';
import { useAppSelector } from '@/store/hooks';
import { Card } from '@/ui/Card';
import { Stats } from '@/ui/Stats';

import { FocusRangeDiagram } from './FocusRangeDiagram';
import { SensorFormatFields } from '../common/SensorFormatFields';
import { FormFields } from '../form/FormFields';
import { CalculatorScreen } from '../tools/CalculatorScreen';
import { NO_RESULT } from '../tools/Results';
import { useCalculatorForm } from '../tools/useCalculatorForm';
import { useSensorGeometry } from '../tools/useSensorGeometry';

export function DepthOfFieldScreen(): ReactElement {
  const form = useCalculatorForm('depthOfField', DEPTH_OF_FIELD_FIELDS, depthOfFieldSchema);
  const units = useAppSelector((state) => state.settings.units);
  const { cocMm } = useSensorGeometry();
  const depth = form.values && calculateDepthOfField({ ...form.values, cocMm });
  const formatResult = (distanceM?: number, depthM?: number): string =>
    distanceM === undefined ? NO_RESULT : formatFocusDistance(distanceM, units, depthM);
  return (
    <CalculatorScreen
      title="Depth of field"
      helpPage="depthOfField"
      results={[{ label: 'Total depth', value: formatResult(depth?.totalDepthM) }]}
    >
      <Card>
        <FocusRangeDiagram depth={depth} units={units} />
        <Stats
          stats={[
            { label: 'Near limit', value: formatResult(depth?.nearLimitM, depth?.totalDepthM) },
            { label: 'Far limit', value: formatResult(depth?.farLimitM, depth?.totalDepthM) },
            { label: 'Hyperfocal', value: formatResult(depth?.hyperfocalDistanceM) },
          ]}
        />
      </Card>
      <FormFields form={form} />
      <SensorFormatFields />
    </CalculatorScreen>
  );
}
