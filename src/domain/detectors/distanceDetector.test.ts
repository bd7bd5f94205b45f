import { offsetCoordinates } from '@dev/fakes/fakeLocation';
import { createGaussianNoise } from '@dev/fakes/gaussianNoise';

import { createDistanceDetector, type PositionFix } from './distanceDetector';

/** About 80 m west of the antimeridian, so that the longer tracks cross it. */
const ORIGIN = { lat: 45, lon: 179.999 };

function createFix(timeS: number, eastM: number, northM = 0): PositionFix {
  const coordinates = offsetCoordinates(ORIGIN, eastM, northM);
  return { ...coordinates, accuracyM: 5, speedMps: null, timeMs: 1000 * timeS };
}

function createTrack(durationS: number, createFixAt: (timeS: number) => PositionFix) {
  return Array.from({ length: durationS + 1 }, (_, timeS) => createFixAt(timeS));
}

/** Adds first-order Gauss-Markov error on each axis. A `correlation` of 0 is white noise. */
function addDrift(fixes: PositionFix[], deviationM: number, correlation: number, seed = 1) {
  const generateNoise = createGaussianNoise(deviationM, seed);
  const noiseGain = Math.sqrt(1 - correlation ** 2);
  let eastM = generateNoise();
  let northM = generateNoise();
  return fixes.map((fix) => {
    eastM = correlation * eastM + noiseGain * generateNoise();
    northM = correlation * northM + noiseGain * generateNoise();
    return { ...fix, ...offsetCoordinates(fix, eastM, northM) };
  });
}

function runDetector(fixes: PositionFix[], distanceM = 25) {
  const detector = createDistanceDetector(distanceM);
  const detectionCount = fixes.filter((fix) => detector.processSample(fix)).length;
  return { detector, detectionCount };
}

describe('createDistanceDetector', () => {
  it.each([0, 0.9, 0.99])('ignores 10 min of 5 m drift with correlation %d', (correlation) => {
    const standstill = createTrack(600, (timeS) => createFix(timeS, 0));

    for (let seed = 1; seed <= 20; seed++) {
      expect(runDetector(addDrift(standstill, 5, correlation, seed)).detectionCount).toBe(0);
    }
  });

  it.each([1.25, 5, 20, 25])('detects 40 ± 1 steps of 25 m in 1,000 m at %d m/s', (speedMps) => {
    const track = createTrack(1000 / speedMps, (timeS) => createFix(timeS, speedMps * timeS));

    expect([39, 40, 41]).toContain(runDetector(addDrift(track, 3, 0.9)).detectionCount);
  });

  it.each([
    { speedMps: 1.25, radiusM: 30 },
    { speedMps: 5, radiusM: 40 },
    { speedMps: 20, radiusM: 150 },
  ])('is within 3% on a curve of radius $radiusM m at $speedMps m/s', ({ speedMps, radiusM }) => {
    const track = createTrack(2000 / speedMps, (timeS) => {
      const angle = (speedMps * timeS) / radiusM;
      return {
        ...createFix(timeS, radiusM * Math.cos(angle), radiusM * Math.sin(angle)),
        speedMps,
      };
    });

    const { detector } = runDetector(addDrift(track, 3, 0.95));

    expect(Math.abs(detector.getTravelledM() - 2000)).toBeLessThan(60);
  });

  it('carries the remainder to the next step', () => {
    const track = createTrack(4, (timeS) => ({ ...createFix(timeS, 40 * timeS), speedMps: 40 }));

    const { detector, detectionCount } = runDetector(track, 50);

    expect(detectionCount).toBe(3);
    expect(detector.getRemainingM()).toBeCloseTo(40);
  });

  it('detects once for a gap that spans several steps', () => {
    const fixes = [createFix(0, 0), createFix(60, 510), createFix(61, 510), createFix(62, 510)];

    expect(runDetector(fixes).detectionCount).toBe(1);
  });

  it.each([
    { accuracyM: 50, expectedCount: 1 },
    { accuracyM: 51, expectedCount: 0 },
    { accuracyM: -1, expectedCount: 0 },
    { accuracyM: null, expectedCount: 0 },
  ])(
    'counts $expectedCount for a fix with accuracyM=$accuracyM',
    ({ accuracyM, expectedCount }) => {
      const fixes = [createFix(0, 0), { ...createFix(60, 1000), accuracyM }];

      expect(runDetector(fixes).detectionCount).toBe(expectedCount);
    },
  );

  it('does not count the correction of a coarse first fix', () => {
    const coarseFix = { ...createFix(-1, -40), accuracyM: 45 };
    const track = createTrack(5, (timeS) => ({ ...createFix(timeS, 20 * timeS), speedMps: 20 }));

    expect(runDetector([coarseFix, ...track]).detector.getTravelledM()).toBeCloseTo(100);
  });

  it('stops counting at a standstill after a walk', () => {
    const track = createTrack(900, (timeS) => createFix(timeS, Math.min(1.25 * timeS, 125)));

    expect(runDetector(addDrift(track, 5, 0.9), 100).detectionCount).toBe(1);
  });

  it('detects a step inside the drift radius when the receiver reports a speed', () => {
    const track = createTrack(12, (timeS) => ({ ...createFix(timeS, 1.4 * timeS), speedMps: 1.4 }));

    expect(runDetector(track, 10).detectionCount).toBe(1);
  });

  it('ignores isolated speed errors at a standstill', () => {
    const track = createTrack(600, (timeS) => ({
      ...createFix(timeS, 0),
      speedMps: timeS % 10 === 0 ? 1 : 0,
    }));

    expect(runDetector(addDrift(track, 5, 0.9)).detector.getTravelledM()).toBe(0);
  });

  it('counts travel when the receiver always reports a speed of 0', () => {
    const track = createTrack(750, (timeS) => ({ ...createFix(timeS, 1.4 * timeS), speedMps: 0 }));

    expect(runDetector(track, 100).detectionCount).toBe(10);
  });

  it('keeps counting when the clock moves back one hour', () => {
    const track = createTrack(210, (timeS) =>
      createFix(timeS < 100 ? timeS : timeS - 3600, 5 * timeS),
    );

    expect(runDetector(track, 100).detectionCount).toBe(10);
  });
});
