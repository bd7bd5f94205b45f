import type { Field, ListField } from './fields';
import { type FormValue, type FormValues, getInputName } from './formValues';

export interface VisibleInput {
  name: string;
  field: Field;
  value: FormValue | undefined;
}

/**
 * Returns one entry for each row of the form: a group or list is followed by its members.
 * An input without an effect is hidden, unless it has an error that the user must correct.
 */
export function listVisibleInputs(
  fields: Field[],
  formValues: FormValues,
  errors: Record<string, string> = {},
): VisibleInput[] {
  const inputs: VisibleInput[] = [];

  function addInput(field: Field, parentPath: PropertyKey[], hasEffect: boolean): void {
    const name = getInputName([...parentPath, field.key]);
    if (hasEffect || name in errors) inputs.push({ name, field, value: formValues[name] });
  }

  function addListItems({ key, itemLabel, separatorKey, fields: members }: ListField): void {
    const itemCount = Number(formValues[key]);
    for (let index = 0; index < itemCount; index++) {
      for (const member of members) {
        const label = `${itemLabel} ${index + 1} ${member.label}`;
        addInput(
          { ...member, label },
          [key, index],
          member.key !== separatorKey || index < itemCount - 1,
        );
      }
    }
  }

  for (const field of fields) {
    const { key, visibleWhen } = field;
    addInput(field, [], !visibleWhen || formValues[visibleWhen.key] === visibleWhen.value);
    if (field.kind === 'list') addListItems(field);
    if (field.kind === 'optionalGroup' && formValues[key])
      field.fields.forEach((member) => addInput(member, [key], true));
  }
  return inputs;
}
