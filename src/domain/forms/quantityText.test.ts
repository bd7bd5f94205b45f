import { z } from 'zod';

import { createQuantityField } from './fields';
import { getQuantity, type QuantityName } from './quantities';
import { stepQuantityText } from './quantityText';

function createField(quantityName: QuantityName, value = z.number()) {
  return createQuantityField(z.object({ value }), 'value', 'Value', quantityName);
}

describe('stepQuantityText', () => {
  it.each([
    ['exposure', '1/60', -1, '1/80 s'],
    ['exposure', '0.45', 1, '0.5 s'],
    ['aperture', '5,6', 1, 'f/6.3'],
    ['seconds', '90 s', 1, '2 min'],
  ] as const)('steps the %s "%s" by %d to "%s"', (quantityName, text, direction, expectedText) => {
    expect(stepQuantityText(createField(quantityName), text, direction, 'metric')).toBe(
      expectedText,
    );
  });

  it('steps a distance in round feet with imperial units', () => {
    expect(stepQuantityText(createField('distance'), '10 ft', 1, 'imperial')).toBe('12 ft');
  });

  it('skips values that the schema rejects', () => {
    const field = createField(
      'count',
      z.number().refine((count) => count % 2 === 1),
    );

    expect(stepQuantityText(field, '5', 1, 'metric')).toBe('7');
  });

  it('returns null at the end of the range', () => {
    expect(
      stepQuantityText(createField('count', z.number().max(19)), '19', 1, 'metric'),
    ).toBeNull();
  });

  it('steps from unparsable text to the lowest valid value', () => {
    expect(stepQuantityText(createField('seconds', z.number().min(1)), '?', 1, 'metric')).toBe(
      '1 s',
    );
  });
});

describe('getQuantity', () => {
  it.each<QuantityName>([
    'count',
    'microseconds',
    'milliseconds',
    'seconds',
    'minutes',
    'exposure',
    'evStep',
    'aperture',
    'focalLength',
    'distance',
    'circleOfConfusion',
    'megabytes',
  ])('parses every formatted %s step back to its value', (name) => {
    const { parse, format, steps } = getQuantity(name, 'metric');

    expect(steps.map((step) => parse(format(step)))).toEqual(
      steps.map((value) => ({ ok: true, value })),
    );
  });

  it.each<QuantityName>(['seconds', 'exposure', 'distance'])(
    'parses a formatted %s with three decimals',
    (name) => {
      const { parse, format } = getQuantity(name, 'metric');

      expect(parse(format(1.524))).toEqual({ ok: true, value: 1.524 });
    },
  );
});
