import { createFormValues } from '../forms/formValues';
import { listVisibleInputs, type VisibleInput } from '../forms/visibleInputs';
import type { Units } from '../units';
import { type ModeConfig, MODES } from './modes';

function describeValue({ field, value }: VisibleInput): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  if (field.kind !== 'choice' && field.kind !== 'multipleChoice') return String(value);
  const selection = [value].flat();
  return field.options
    .filter((option) => selection.includes(option.value))
    .map(({ label }) => label)
    .join(', ');
}

/** Returns the config's settings as the setup screen words them. */
export function describeConfig(
  { mode, params, outputTarget }: ModeConfig,
  units: Units,
): { label: string; value: string }[] {
  const { fields, canFireFlash } = MODES[mode];
  const rows = listVisibleInputs(fields, createFormValues(fields, params, units)).map((input) => ({
    label: input.field.label,
    value: describeValue(input),
  }));
  return canFireFlash
    ? [...rows, { label: 'Fires', value: outputTarget === 'flash' ? 'Flash' : 'Shutter' }]
    : rows;
}
