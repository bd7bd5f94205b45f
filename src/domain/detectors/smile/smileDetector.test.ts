import type { Face } from './faceFrame';
import { createSmileDetector } from './smileDetector';

const RESTING: Face = {
  centerX: 0.3,
  centerY: 0.4,
  size: 0.3,
  yawDegrees: 0,
  pitchDegrees: 0,
  rollDegrees: 0,
  mouthWidth: 0.5,
  cornerLift: 0.01,
};
const FAINT_SMILE: Face = { ...RESTING, mouthWidth: 0.54, cornerLift: 0.02 };
const BROAD_SMILE: Face = { ...RESTING, mouthWidth: 0.68, cornerLift: 0.09 };

function moveRight(face: Face): Face {
  return { ...face, centerX: 0.7 };
}

function createHarness({ sensitivity = 5, faceCount = 1 } = {}) {
  const detector = createSmileDetector({ sensitivity, faceCount });
  let timeMs = 0;

  /** Shows `faces` at 8 frames a second. Returns true if any frame is a detection. */
  function showFaces(durationMs: number, ...faces: Face[]): boolean {
    const results = Array.from({ length: durationMs / 125 }, () => {
      timeMs += 125;
      return detector.processSample({ timeMs, faces });
    });
    return results.includes(true);
  }

  return { detector, showFaces };
}

describe('after a resting face', () => {
  it.each<[string, boolean, Face]>([
    ['a faint smile', true, FAINT_SMILE],
    ['a broad smile', true, BROAD_SMILE],
    ['no change', false, RESTING],
    ['a wider mouth with lowered corners', false, { ...BROAD_SMILE, cornerLift: 0 }],
    ['an open jaw', false, { ...RESTING, mouthWidth: 0.505, cornerLift: 0.1 }],
    ['a smile in profile', false, { ...BROAD_SMILE, yawDegrees: 40 }],
    ['a smile with a lowered head', false, { ...BROAD_SMILE, pitchDegrees: -35 }],
    ['a smile with a tilted head', false, { ...BROAD_SMILE, rollDegrees: 50 }],
    ['a faint change during a nod', false, { ...FAINT_SMILE, pitchDegrees: -18 }],
    ['another person with a wider mouth', false, moveRight(BROAD_SMILE)],
  ])('%s is a detection: %s', (_, expected, face) => {
    const { showFaces } = createHarness();
    showFaces(3000, RESTING);

    expect(showFaces(2000, face)).toBe(expected);
  });

  it('ignores a faint smile at sensitivity 1', () => {
    const { showFaces } = createHarness({ sensitivity: 1 });
    showFaces(3000, RESTING);

    expect(showFaces(2000, FAINT_SMILE)).toBe(false);
  });

  it('ignores a smile as short as a syllable', () => {
    const { showFaces } = createHarness();
    showFaces(3000, RESTING);

    expect([showFaces(250, BROAD_SMILE), showFaces(1000, RESTING)]).toEqual([false, false]);
  });

  it('detects a smile that grows over three seconds', () => {
    const { showFaces } = createHarness();
    showFaces(3000, RESTING);

    const results = Array.from({ length: 24 }, (_, step) =>
      showFaces(125, {
        ...RESTING,
        mouthWidth: 0.5 + step * 0.004,
        cornerLift: 0.01 + step * 0.001,
      }),
    );

    expect(results).toContain(true);
  });

  it.each([
    ['faint', false, FAINT_SMILE],
    ['broad', true, BROAD_SMILE],
  ])('a %s smile after looking away is a detection: %s', (_, expected, face) => {
    const { showFaces } = createHarness();
    showFaces(3000, RESTING);
    showFaces(1000, { ...RESTING, yawDegrees: 45 });

    expect(showFaces(2000, face)).toBe(expected);
  });

  it.each([
    [500, true],
    [2000, false],
  ])('the baseline survives an absence of %i ms: %s', (absenceMs, expected) => {
    const { showFaces } = createHarness();
    showFaces(3000, RESTING);
    showFaces(absenceMs);

    expect(showFaces(2000, BROAD_SMILE)).toBe(expected);
  });

  it.each([
    [5000, true],
    [11_000, false],
  ])('a smile that was held for %i ms is still a detection: %s', (heldMs, expected) => {
    const { showFaces } = createHarness();
    showFaces(3000, RESTING);
    showFaces(heldMs, BROAD_SMILE);

    expect(showFaces(2000, BROAD_SMILE)).toBe(expected);
  });

  it('ignores the remainder of a fading smile', () => {
    const { showFaces } = createHarness();
    showFaces(3000, RESTING);
    showFaces(1000, BROAD_SMILE);
    showFaces(250, FAINT_SMILE);

    expect(showFaces(5000, FAINT_SMILE)).toBe(false);
  });
});

it('requires a larger change after noisy measurements', () => {
  const { showFaces } = createHarness();
  for (let index = 0; index < 24; index++) {
    showFaces(250, { ...RESTING, mouthWidth: 0.47 + (index % 3) * 0.03 });
  }

  expect(showFaces(2000, FAINT_SMILE)).toBe(false);
});

describe('with faceCount 2', () => {
  it('waits while one face rests', () => {
    const { detector, showFaces } = createHarness({ faceCount: 2 });
    showFaces(1000, RESTING, moveRight(RESTING));

    expect(showFaces(1000, BROAD_SMILE, moveRight(RESTING))).toBe(false);
    expect(detector.getStatus()).toEqual({ visibleFaceCount: 2, smilingFaceCount: 1, hint: null });
    expect(detector.getReading()).toEqual({ level: 0, threshold: 50 });
  });

  it('compares each face with its own baseline, in any order', () => {
    const { showFaces } = createHarness({ faceCount: 2 });
    showFaces(3000, RESTING, moveRight({ ...RESTING, mouthWidth: 0.6 }));

    expect(showFaces(1000, moveRight(BROAD_SMILE), FAINT_SMILE)).toBe(true);
  });
});

describe('hint', () => {
  it.each<[string, string, Face[]]>([
    ['missingFaces', 'an empty image', []],
    ['faceCamera', 'a profile', [{ ...RESTING, yawDegrees: 40 }]],
    ['relaxThenSmile', 'a smile that precedes the first frame', [BROAD_SMILE]],
  ])('is %s for %s', (expectedHint, _, faces) => {
    const { detector, showFaces } = createHarness();

    showFaces(3250, ...faces);

    expect(detector.getStatus().hint).toBe(expectedHint);
  });

  it('leads to a detection for someone who relaxes and smiles again', () => {
    const { showFaces } = createHarness();
    showFaces(4000, BROAD_SMILE);
    showFaces(2000, RESTING);

    expect(showFaces(1000, BROAD_SMILE)).toBe(true);
  });
});
