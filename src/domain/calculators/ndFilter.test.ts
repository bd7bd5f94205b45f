import {
  calculateNdExposureS,
  formatNdExposure,
  ND_FILTERS,
  roundNdExposureS,
  sumFilterStops,
} from './ndFilter';

it('extends 1/60 s to about 17 s with 10 stops', () => {
  expect(calculateNdExposureS(1 / 60, 10)).toBeCloseTo(17.07);
});

it('adds the stops of stacked filters', () => {
  expect(sumFilterStops([8.6, 16.6, 3])).toBe(28.2);
});

it('lists ND1000 as 10 stops', () => {
  expect(ND_FILTERS).toContainEqual({ marking: 'ND1000', density: 3, stops: 10 });
});

it.each(ND_FILTERS)(
  'gives $marking a consistent density and stops',
  ({ marking, density, stops }) => {
    const factor = Number(marking.replace('ND', ''));

    expect(Math.log10(factor)).toBeCloseTo(density, 1);
    expect(Math.abs(Math.log2(factor) - stops)).toBeLessThan(0.1);
  },
);

it.each([
  [0.008, '1/125 s'],
  [0.128, '1/8 s'],
  [0.512, '0.51 s'],
  [2.133, '2.1 s'],
  [136.53, '2 min 17 s'],
  [1_048_576, '12.1 days'],
])('shows a result of %f s as %s', (exposureS, expectedText) => {
  expect(formatNdExposure(roundNdExposureS(exposureS))).toBe(expectedText);
});
