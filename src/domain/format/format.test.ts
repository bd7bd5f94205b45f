import { formatDuration, formatTimespan } from './formatDuration';
import { formatExposure } from './formatExposure';
import { formatDateTime } from './formatTime';

describe('formatDuration', () => {
  it.each([
    [0, '0 s'],
    [90, '90 s'],
    [150.5, '2 min 30.5 s'],
    [3900, '1 h 5 min'],
  ])('formats %d s as "%s"', (durationS, expectedText) => {
    expect(formatDuration(durationS)).toBe(expectedText);
  });
});

describe('formatTimespan', () => {
  it.each([
    [300, '0.3 s'],
    [47_000, '47 s'],
    [3_597_000, '59:57'],
    [8_048_000, '2:14:08'],
    [273_600_000, '3 d 4 h'],
  ])('formats %d ms as "%s"', (durationMs, expectedText) => {
    expect(formatTimespan(durationMs)).toBe(expectedText);
  });
});

describe('formatExposure', () => {
  it.each([
    [1 / 60, '1/60 s'],
    [0.07, '0.07 s'],
    [0.5, '0.5 s'],
    [150, '2 min 30 s'],
  ])('keeps the typed value %d exact as "%s"', (exposureS, expectedText) => {
    expect(formatExposure(exposureS)).toBe(expectedText);
  });

  it.each([
    [0.013228, '1/76 s'],
    [1.259921, '1.3 s'],
    [136.5333, '2 min 17 s'],
  ])('rounds the computed value %d to "%s"', (exposureS, expectedText) => {
    expect(formatExposure(exposureS)).toBe(expectedText);
  });
});

describe('formatDateTime', () => {
  const nowMs = new Date(2027, 0, 8, 12).getTime();

  it('omits the date of today', () => {
    expect(formatDateTime(new Date(2027, 0, 8, 19, 5).getTime(), nowMs)).toBe('19:05');
  });

  it('includes any other date', () => {
    expect(formatDateTime(new Date(2027, 0, 9, 0, 5).getTime(), nowMs)).toBe('9 Jan 00:05');
  });
});
