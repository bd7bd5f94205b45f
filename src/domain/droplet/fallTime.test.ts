import { calculateFallTimeMs } from './fallTime';

it.each([
  [0.5, 319],
  [1, 452],
])('gives a height of %d m a fall time of %d ms', (heightM, expectedMs) => {
  expect(calculateFallTimeMs(heightM)).toBe(expectedMs);
});
