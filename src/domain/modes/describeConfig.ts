import type { Option } from '../forms/fields';
import { createFormValues } from '../forms/formValues';
import { listVisibleInputs, type VisibleInput } from '../forms/visibleInputs';
import type { Units } from '../units';
import { OUTPUT_TARGET_OPTIONS } from './defineMode';
import { type ModeConfig, MODES } from './modes';

function describeSelection(options: readonly Option[], selection: unknown[]): string {
  return options
    .filter(({ value }) => selection.includes(value))
    .map(({ label }) => label)
    .join(', ');
}

function describeValue({ field, value }: VisibleInput): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  if (field.kind !== 'choice' && field.kind !== 'multipleChoice') return String(value);
  return describeSelection(field.options, [value].flat());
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
    ? [...rows, { label: 'Fires', value: describeSelection(OUTPUT_TARGET_OPTIONS, [outputTarget]) }]
    : rows;
}
