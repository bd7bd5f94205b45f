import type { Field } from './fields';
import { type FormValue, type FormValues, getInputName } from './formValues';

export interface VisibleInput {
  name: string;
  field: Field;
  value: FormValue | undefined;
}

/** Returns one entry for each row of the form: a group or list is followed by its members. */
export function listVisibleInputs(fields: Field[], formValues: FormValues): VisibleInput[] {
  function createInput(field: Field, parentPath: PropertyKey[]): VisibleInput {
    const name = getInputName([...parentPath, field.key]);
    return { name, field, value: formValues[name] };
  }

  function listMembers(field: Field): VisibleInput[] {
    if (field.kind === 'optionalGroup' && formValues[field.key]) {
      return field.fields.map((member) => createInput(member, [field.key]));
    }
    if (field.kind !== 'list') return [];
    return Array.from({ length: Number(formValues[field.key]) }, (_, index) =>
      field.fields.map((member) =>
        createInput({ ...member, label: `${field.itemLabel} ${index + 1} ${member.label}` }, [
          field.key,
          index,
        ]),
      ),
    ).flat();
  }

  return fields
    .filter(({ visibleWhen }) => !visibleWhen || formValues[visibleWhen.key] === visibleWhen.value)
    .flatMap((field) => [createInput(field, []), ...listMembers(field)]);
}
