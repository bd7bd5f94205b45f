import type { FieldValues } from './fields';
import { createFormValues, type FormValues, parseFormValues } from './formValues';
import { type Mode, MODES } from '../modes/modes';

function parseForm(mode: Mode, changes: FormValues) {
  const { fields, paramsSchema, defaultParams } = MODES[mode];
  const formValues = { ...createFormValues(fields, defaultParams, 'metric'), ...changes };
  return parseFormValues<FieldValues>(fields, paramsSchema, formValues, 'metric');
}

describe('parseFormValues', () => {
  it.each(Object.values(MODES))(
    'returns the defaults of $mode from an untouched form',
    ({ mode, defaultParams }) => {
      expect(parseForm(mode, {}).values).toEqual(defaultParams);
    },
  );

  it.each([
    ['intervalS', '0.1', 'The minimum is 0.2 s'],
    ['intervalS', '25 h', 'The maximum is 24 h'],
    ['startDelayS', '2.5', 'Use a whole number, such as 3 s'],
    ['shots', '100,000', 'The maximum is 99999'],
  ])('refuses %s=%s with "%s"', (name, text, expectedMessage) => {
    expect(parseForm('timelapse', { [name]: text })).toEqual({
      values: null,
      errors: { [name]: expectedMessage },
    });
  });

  it('reports every invalid field', () => {
    const { errors } = parseForm('timelapse', { intervalS: '', shots: 'many' });

    expect(Object.keys(errors)).toEqual(['intervalS', 'shots']);
  });

  it('reads only as many list items as are shown', () => {
    const { values } = parseForm('droplet', { drops: 1, drops_1_gapMs: 'invalid' });

    expect(values).toHaveProperty('drops', [{ valveOpenMs: 40, gapMs: 80 }]);
  });
});
