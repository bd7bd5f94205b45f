import { createNewShotFilter } from './newShotFilter';

describe('createNewShotFilter', () => {
  it.each([
    { gapMs: 30, expected: false },
    { gapMs: 5000, expected: true },
  ])('returns $expected for a shot $gapMs ms after a battery event', ({ gapMs, expected }) => {
    const isNewShot = createNewShotFilter();
    isNewShot({ ev: 'battery', pct: 80 }, 0);

    expect(isNewShot({ ev: 'shot', n: 4 }, gapMs)).toBe(expected);
  });

  it('rejects a repeated count', () => {
    const isNewShot = createNewShotFilter();
    isNewShot({ ev: 'shot', n: 4 }, 0);

    expect(isNewShot({ ev: 'shot', n: 4 }, 5000)).toBe(false);
  });

  it("accepts the next session's first shot", () => {
    const isNewShot = createNewShotFilter();
    isNewShot({ ev: 'shot', n: 4 }, 0);
    isNewShot({ ev: 'state', s: 'armed' }, 1000);

    expect(isNewShot({ ev: 'shot', n: 1 }, 2000)).toBe(true);
  });
});
