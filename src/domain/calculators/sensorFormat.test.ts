import { getSensorGeometry } from './sensorFormat';

it.each([
  ['fullFrame', 0.03, 1],
  ['apsC', 0.02, 1.5],
  ['mft', 0.015, 2],
] as const)(
  'gives %s a %d mm circle of confusion and crop factor %d',
  (format, cocMm, cropFactor) => {
    expect(getSensorGeometry(format, 0.01)).toMatchObject({ cocMm, cropFactor });
  },
);

it('derives a custom crop factor from the circle of confusion', () => {
  expect(getSensorGeometry('custom', 0.01)).toMatchObject({ cocMm: 0.01, cropFactor: 3 });
});
