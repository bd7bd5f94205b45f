import { type AnyFormApi, useForm, useStore } from '@tanstack/react-form';
import { useMemo, useState } from 'react';
import type { z } from 'zod';

import type { Field, FieldValues } from '@/domain/forms/fields';
import {
  createFormValues,
  type FormResult,
  type FormValues,
  parseFormValues,
} from '@/domain/forms/formValues';
import { useAppSelector } from '@/store/hooks';

export interface FieldsForm<Values = unknown> extends FormResult<Values> {
  api: AnyFormApi;
  fields: Field[];
  formValues: FormValues;
  /** Replaces what every control shows. */
  loadValues: (values: FieldValues) => void;
}

/** A form over field descriptions, validated on every change. FormFields draws it. */
export function useFieldsForm<Values>(
  fields: Field[],
  schema: z.ZodType<Values>,
  initialValues: FieldValues,
): FieldsForm<Values> {
  const units = useAppSelector((state) => state.settings.units);
  const [defaultValues] = useState(() => createFormValues(fields, initialValues, units));
  const api = useForm({ defaultValues });
  const formValues = useStore(api.store, (state) => state.values);
  const result = useMemo(
    () => parseFormValues(fields, schema, formValues, units),
    [fields, schema, formValues, units],
  );

  function loadValues(values: FieldValues): void {
    for (const [name, value] of Object.entries(createFormValues(fields, values, units))) {
      api.setFieldValue(name, value);
    }
  }

  return { ...result, api, fields, formValues, loadValues };
}
