import type { z } from 'zod';

import type { ParseResult } from '../input/parseResult';
import type { Units } from '../units';
import type { QuantityField } from './fields';
import { getQuantity, type Quantity } from './quantities';

/** A step this close to the current value is the current value, after unit conversion. */
const RELATIVE_TOLERANCE = 1e-6;

function describeIssue(issue: z.core.$ZodRawIssue, value: number, { format }: Quantity): string {
  switch (issue.code) {
    case 'too_small':
      return `The minimum is ${format(Number(issue.minimum))}`;
    case 'too_big':
      return `The maximum is ${format(Number(issue.maximum))}`;
    default:
      return `Use a whole number, such as ${format(Math.ceil(value))}`;
  }
}

/** Parses typed text and checks the value against the field's schema. */
export function parseQuantityText(field: QuantityField, text: string, units: Units): ParseResult {
  const quantity = getQuantity(field.quantityName, units);
  const parsed = quantity.parse(text);
  if (!parsed.ok) return parsed;
  const { error } = field.schema.safeParse(parsed.value, {
    error: (issue) => describeIssue(issue, parsed.value, quantity),
  });
  // The last issue is the field's own limit; an earlier one can be the safe-integer limit.
  const issue = error?.issues.at(-1);
  return issue ? { ok: false, message: issue.message } : parsed;
}

/**
 * Returns the text of the next valid step above (`direction` 1) or below (-1), or null at the end
 * of the range. Text that does not parse steps to the lowest valid value.
 */
export function stepQuantityText(
  field: QuantityField,
  text: string,
  direction: 1 | -1,
  units: Units,
): string | null {
  const { parse, format, steps } = getQuantity(field.quantityName, units);
  const parsed = parse(text);
  const candidates = parsed.ok
    ? steps
        .filter((step) => (step - parsed.value) * direction > parsed.value * RELATIVE_TOLERANCE)
        .sort((first, second) => (first - second) * direction)
    : steps;
  const { minValue, maxValue } = field.schema;
  const nextValue = candidates
    .filter((step) => step >= (minValue ?? -Infinity) && step <= (maxValue ?? Infinity))
    .find((step) => field.schema.safeParse(step).success);
  return nextValue === undefined ? null : format(nextValue);
}
