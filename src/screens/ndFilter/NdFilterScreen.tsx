import { type ReactElement, useCallback, useMemo } from 'react';

import { ND_FILTER_FIELDS, ndFilterSchema } from '@/domain/calculators/calculatorInputs';
import {
  calculateNdExposureS,
  formatNdExposure,
  listStackedFilters,
  type NdFilter,
  roundNdExposureS,
  sumFilterStops,
} from '@/domain/calculators/ndFilter';
import { formatStops } from '@/domain/forms/quantities';
import { parseStops } from '@/domain/input/parseStops';
import { calculatorInputsChanged } from '@/store/calculatorsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { FilterPicker } from './FilterPicker';
import { UseInBulbButton } from './UseInBulbButton';
import { FormFields } from '../form/FormFields';
import { CalculatorScreen } from '../tools/CalculatorScreen';
import { NO_RESULT } from '../tools/Results';
import { useCalculatorForm } from '../tools/useCalculatorForm';

/** The Stops field decides the result. Picking filters fills it in. */
export function NdFilterScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useCalculatorForm('ndFilter', ND_FILTER_FIELDS, ndFilterSchema);
  const { api, formValues, values } = form;
  const exposureS =
    values && roundNdExposureS(calculateNdExposureS(values.baseExposureS, values.stops));

  const stackedStops = useAppSelector((state) => state.calculators.ndStackedStops);
  const stack = useMemo(() => {
    const stops = parseStops(String(formValues.stops));
    return stops.ok ? listStackedFilters(stackedStops, stops.value) : [];
  }, [stackedStops, formValues.stops]);

  const handleStackChange = useCallback(
    (filters: NdFilter[]) => {
      const ndStackedStops = filters.map(({ stops }) => stops);
      dispatch(calculatorInputsChanged({ ndStackedStops }));
      api.setFieldValue('stops', formatStops(sumFilterStops(ndStackedStops)));
    },
    [api, dispatch],
  );

  return (
    <CalculatorScreen
      title="ND filter"
      helpPage="ndFilter"
      results={[
        {
          label: 'Exposure with filter',
          value: exposureS === null ? NO_RESULT : formatNdExposure(exposureS),
        },
      ]}
      footer={<UseInBulbButton exposureS={exposureS} />}
    >
      <FormFields form={form} />
      <FilterPicker stack={stack} onChange={handleStackChange} />
    </CalculatorScreen>
  );
}
