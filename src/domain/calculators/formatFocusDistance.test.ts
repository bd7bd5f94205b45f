import { formatFocusDistance } from './formatFocusDistance';

it.each([
  [0.0042, '4.2 mm'],
  [0.045, '4.5 cm'],
  [10.467, '10.5 m'],
  [476.4, '476 m'],
  [Infinity, '∞'],
])('formats %f m as %s', (distanceM, expectedText) => {
  expect(formatFocusDistance(distanceM, 'metric')).toBe(expectedText);
});

it.each([
  [0.045, '1.8 in'],
  [10.467, '34.3 ft'],
])('formats %f m as %s in imperial units', (distanceM, expectedText) => {
  expect(formatFocusDistance(distanceM, 'imperial')).toBe(expectedText);
});

it.each([
  [0.045, '1.978 m'],
  [0.45, '1.98 m'],
  [Infinity, '2 m'],
])('formats a limit of a depth of %f m as %s', (depthM, expectedText) => {
  expect(formatFocusDistance(1.9781, 'metric', depthM)).toBe(expectedText);
});
