import type { z } from 'zod';

import type { QuantityName } from './quantities';

/** Validated values by field key: a mode's params, or a calculator's inputs. */
export type FieldValues = Readonly<Record<string, unknown>>;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface BaseField {
  key: string;
  label: string;
  /** Hides the field, which keeps its value, unless the choice `key` is set to `value`. */
  visibleWhen?: { key: string; value: string };
}

/** A number that is typed or stepped. */
export interface QuantityField extends BaseField {
  kind: 'quantity';
  quantityName: QuantityName;
  schema: z.ZodNumber;
}

export interface SliderField extends BaseField {
  kind: 'slider';
  min: number;
  max: number;
}

interface ChoiceField extends BaseField {
  kind: 'choice' | 'multipleChoice';
  options: readonly Option[];
}

/** A `time` value has the format "HH:MM". */
interface SimpleField extends BaseField {
  kind: 'switch' | 'time';
}

/** An object that a switch turns on, or null. */
interface OptionalGroupField extends BaseField {
  kind: 'optionalGroup';
  fields: QuantityField[];
  defaultValues: FieldValues;
}

/** An array of 1 to `maxCount` objects. */
export interface ListField extends BaseField {
  kind: 'list';
  itemLabel: string;
  maxCount: number;
  /** The member that separates an item from the next, and so has no effect in the last. */
  separatorKey: string;
  fields: QuantityField[];
  defaultValues: FieldValues;
}

export type Field =
  QuantityField | SliderField | ChoiceField | SimpleField | OptionalGroupField | ListField;

interface SchemaWithNumber<Key extends string> {
  shape: Record<Key, z.ZodNumber>;
}

/** Describes the number `key` of `objectSchema`, which remains the only source of its range. */
export function createQuantityField<Key extends string>(
  objectSchema: SchemaWithNumber<NoInfer<Key>>,
  key: Key,
  label: string,
  quantityName: QuantityName,
): QuantityField {
  return { kind: 'quantity', key, label, quantityName, schema: objectSchema.shape[key] };
}

/** Describes the integer `key` of `objectSchema` as a slider over its whole range. */
export function createSliderField<Key extends string>(
  objectSchema: SchemaWithNumber<NoInfer<Key>>,
  key: Key,
  label: string,
): SliderField {
  const { minValue, maxValue } = objectSchema.shape[key];
  if (minValue === null || maxValue === null) throw new Error(`slider key=${key} has no range`);
  return { kind: 'slider', key, label, min: minValue, max: maxValue };
}
