import { findPeakLevel } from './phoneReading';

it.each([
  { ageMs: 34, expectedLevel: 90 },
  { ageMs: 400, expectedLevel: 10 },
])('returns $expectedLevel when a peak of 90 is $ageMs ms old', ({ ageMs, expectedLevel }) => {
  const readings = [
    { timeMs: 0, level: 90 },
    { timeMs: ageMs, level: 10 },
  ];

  expect(findPeakLevel(readings)).toBe(expectedLevel);
});
