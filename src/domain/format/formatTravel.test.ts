import type { Units } from '../units';
import { formatTravel } from './formatTravel';

it.each<[number, Units, string]>([
  [85.4, 'metric', '85 m'],
  [1200, 'metric', '1.20 km'],
  [85, 'imperial', '279 ft'],
  [4023.36, 'imperial', '2.50 mi'],
])('formats %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatTravel(distanceM, units)).toBe(expected);
});
