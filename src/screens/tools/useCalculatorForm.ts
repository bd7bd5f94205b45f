import type { z } from 'zod';

import type { CalculatorInputs } from '@/domain/calculators/calculatorInputs';
import type { Field } from '@/domain/forms/fields';
import { calculatorInputsChanged } from '@/store/calculatorsSlice';
import { useAppDispatch, useInitialSelection } from '@/store/hooks';

import { type FieldsForm, useFieldsForm } from '../form/useFieldsForm';
import { useOnValidValues } from '../form/useOnValidValues';

type FormName = 'depthOfField' | 'ndFilter' | 'starScape' | 'solarStart' | 'valve' | 'sweepPlan';

/** A form that opens with the calculator's last valid inputs, and remembers each valid change. */
export function useCalculatorForm<Name extends FormName>(
  name: Name,
  fields: Field[],
  schema: z.ZodType<CalculatorInputs[Name]>,
): FieldsForm<CalculatorInputs[Name]> {
  const dispatch = useAppDispatch();
  const lastInputs = useInitialSelection((state) => state.calculators[name]);
  const form = useFieldsForm(fields, schema, lastInputs);
  useOnValidValues(form.values, (values) => dispatch(calculatorInputsChanged({ [name]: values })));
  return form;
}
