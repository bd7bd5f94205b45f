import type { ReactElement } from 'react';

import { listVisibleInputs } from '@/domain/forms/visibleInputs';
import { RowCard } from '@/ui/Card';

import { FieldRow } from './FieldRow';
import type { FieldsForm } from './useFieldsForm';

export function FormFields({ form }: { form: FieldsForm }): ReactElement | null {
  if (form.fields.length === 0) return null;
  return (
    <RowCard>
      {listVisibleInputs(form.fields, form.formValues, form.errors).map((input) => (
        <FieldRow key={input.name} {...input} api={form.api} error={form.errors[input.name]} />
      ))}
    </RowCard>
  );
}
