import { type AnyFormApi, useField } from '@tanstack/react-form';
import { memo, type ReactElement } from 'react';

import type { VisibleInput } from '@/domain/forms/visibleInputs';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { SliderRow } from '@/ui/SliderRow';
import { SwitchRow } from '@/ui/SwitchRow';

import { DateTimeRow } from './DateTimeRow';
import { QuantityRow } from './QuantityRow';

interface FieldRowProps extends VisibleInput {
  api: AnyFormApi;
  error: string | undefined;
}

/** Memoized, so that a keystroke re-renders only its own row. */
export const FieldRow = memo(function FieldRow({
  api,
  name,
  field,
  value,
  error,
}: FieldRowProps): ReactElement {
  const { handleChange } = useField({ form: api, name });
  const { label } = field;
  switch (field.kind) {
    case 'quantity':
      return (
        <QuantityRow field={field} text={String(value)} error={error} onChange={handleChange} />
      );
    case 'slider':
      return (
        <SliderRow
          label={label}
          min={field.min}
          max={field.max}
          value={Number(value)}
          onChange={handleChange}
        />
      );
    case 'switch':
    case 'optionalGroup':
      return <SwitchRow label={label} isOn={value === true} onChange={handleChange} />;
    case 'time':
      return (
        <DateTimeRow
          kind="time"
          label={label}
          value={String(value)}
          error={error}
          onChange={handleChange}
        />
      );
    case 'choice':
      return (
        <ChoiceRow
          label={label}
          options={field.options}
          selection={String(value)}
          error={error}
          onSelect={handleChange}
        />
      );
    case 'multipleChoice': {
      const selection = Array.isArray(value) ? value : [];
      const toggleOption = (option: string): void =>
        handleChange(
          selection.includes(option)
            ? selection.filter((other) => other !== option)
            : [...selection, option],
        );
      return (
        <ChoiceRow
          label={label}
          options={field.options}
          selection={selection}
          error={error}
          onSelect={toggleOption}
        />
      );
    }
    case 'list': {
      const options = Array.from({ length: field.maxCount }, (_, index) => ({
        value: `${index + 1}`,
        label: `${index + 1}`,
      }));
      return (
        <ChoiceRow
          label={label}
          options={options}
          selection={String(value)}
          onSelect={(count) => handleChange(Number(count))}
        />
      );
    }
  }
});
