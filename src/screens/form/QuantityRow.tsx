import type { ReactElement } from 'react';

import type { QuantityField } from '@/domain/forms/fields';
import { getQuantity } from '@/domain/forms/quantities';
import { stepQuantityText } from '@/domain/forms/quantityText';
import { useAppSelector } from '@/store/hooks';
import { StepperRow } from '@/ui/StepperRow';

interface QuantityRowProps {
  field: QuantityField;
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

/** Typed text is never rewritten. If it lacks the unit, a caption shows how it was read. */
export function QuantityRow({ field, text, error, onChange }: QuantityRowProps): ReactElement {
  const units = useAppSelector((state) => state.settings.units);
  const { parse, format } = getQuantity(field.quantityName, units);
  const parsed = parse(text);
  const canonicalText = parsed.ok ? format(parsed.value) : text;
  return (
    <StepperRow
      label={field.label}
      caption={canonicalText === text ? undefined : `= ${canonicalText}`}
      error={error}
      text={text}
      previousText={stepQuantityText(field, text, -1, units)}
      nextText={stepQuantityText(field, text, 1, units)}
      keyboardType={field.quantityName === 'count' ? 'number-pad' : 'numbers-and-punctuation'}
      onChange={onChange}
    />
  );
}
