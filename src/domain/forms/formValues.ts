import { z } from 'zod';

import type { Units } from '../units';
import type { Field, FieldValues } from './fields';
import { getQuantity } from './quantities';
import { parseQuantityText } from './quantityText';

/** What a control holds. A quantity is its text, a group is on or off, and a list is its length. */
export type FormValue = string | number | boolean | string[];

/** A flat record, keyed by getInputName. */
export type FormValues = Record<string, FormValue>;

export interface FormResult<Values> {
  /** Null while there are errors. */
  values: Values | null;
  /** Messages for the user, keyed by getInputName. */
  errors: Record<string, string>;
}

type Path = PropertyKey[];

const formValueSchema = z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]);
const groupSchema = z.record(z.string(), z.unknown());

/** Joins without dots, which the form library would read as nesting. */
export function getInputName(path: Path): string {
  return path.map(String).join('_');
}

/** Converts validated values to what the controls show. Hidden inputs get their defaults. */
export function createFormValues(fields: Field[], values: FieldValues, units: Units): FormValues {
  const formValues: FormValues = {};

  function addFields(groupFields: Field[], groupValues: FieldValues, parentPath: Path): void {
    groupFields.forEach((field) => {
      const path = [...parentPath, field.key];
      formValues[getInputName(path)] = convertField(field, groupValues[field.key], path);
    });
  }

  function convertField(field: Field, value: unknown, path: Path): FormValue {
    switch (field.kind) {
      case 'quantity':
        return getQuantity(field.quantityName, units).format(Number(value));
      case 'optionalGroup':
        addFields(field.fields, groupSchema.parse(value ?? field.defaultValues), path);
        return value !== null;
      case 'list': {
        const items = groupSchema.array().parse(value);
        for (let index = 0; index < field.maxCount; index++) {
          addFields(field.fields, items[index] ?? field.defaultValues, [...path, index]);
        }
        return items.length;
      }
      default:
        return formValueSchema.parse(value);
    }
  }

  addFields(fields, values, []);
  return formValues;
}

/** Parses the visible inputs, then applies `schema` for the rules that span several fields. */
export function parseFormValues<Values>(
  fields: Field[],
  schema: z.ZodType<Values>,
  formValues: FormValues,
  units: Units,
): FormResult<Values> {
  const errors: Record<string, string> = {};

  function parseFields(groupFields: Field[], parentPath: Path): FieldValues {
    return Object.fromEntries(
      groupFields.map((field) => [field.key, parseField(field, [...parentPath, field.key])]),
    );
  }

  function parseField(field: Field, path: Path): unknown {
    const value = formValues[getInputName(path)];
    switch (field.kind) {
      case 'quantity': {
        const parsed = parseQuantityText(field, String(value), units);
        if (parsed.ok) return parsed.value;
        errors[getInputName(path)] = parsed.message;
        return null;
      }
      case 'optionalGroup':
        return value ? parseFields(field.fields, path) : null;
      case 'list':
        return Array.from({ length: Number(value) }, (_, index) =>
          parseFields(field.fields, [...path, index]),
        );
      default:
        return value;
    }
  }

  const candidate = parseFields(fields, []);
  if (Object.keys(errors).length > 0) return { values: null, errors };
  const { data, error } = schema.safeParse(candidate);
  error?.issues.forEach((issue) => {
    errors[getInputName(issue.path)] ??= issue.message;
  });
  return { values: data ?? null, errors };
}
