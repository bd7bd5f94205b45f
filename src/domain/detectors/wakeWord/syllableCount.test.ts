import { countSyllables } from './syllableCount';

describe('countSyllables', () => {
  it('counts two peaks with a dip between them', () => {
    expect(countSyllables([-40, -20, -30, -22, -40])).toBe(2);
  });

  it('ignores ripple within a vowel', () => {
    expect(countSyllables([-40, -20, -22, -20, -40])).toBe(1);
  });

  it('ignores a peak far below the loudest one', () => {
    expect(countSyllables([-60, -45, -60, -20, -60])).toBe(1);
  });
});
