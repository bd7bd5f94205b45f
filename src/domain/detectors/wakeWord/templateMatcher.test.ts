import { createTemplateMatcher } from './templateMatcher';

/** Returns one unit vector for each letter; the vectors of different letters are orthogonal. */
function createFrames(letters: string) {
  return [...letters].map((letter) =>
    Float32Array.from('abcdx', (axis) => Number(axis === letter)),
  );
}

function matchInput(letters: string) {
  const matcher = createTemplateMatcher(createFrames('abcd'));
  return createFrames(letters).map(matcher.matchFrame).at(-1);
}

describe('createTemplateMatcher', () => {
  it('matches the template after unrelated input', () => {
    expect(matchInput('xxxabcd')).toBe(1);
  });

  it('matches input at half the speed', () => {
    expect(matchInput('aabbccdd')).toBe(1);
  });

  it('aligns input at twice the speed', () => {
    expect(matchInput('ad')).toBe(0.5);
  });

  it('has no alignment for input under half as long as the template', () => {
    expect(matchInput('a')).toBe(-Infinity);
  });

  it('gives each template frame the same weight', () => {
    expect(matchInput('axcd')).toBe(0.75);
  });

  it('returns 0 for unrelated input', () => {
    expect(matchInput('xxxx')).toBe(0);
  });
});
