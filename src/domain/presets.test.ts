import { parsePresetName, STARTING_PRESETS } from './presets';

describe('parsePresetName', () => {
  it('trims outer spaces', () => {
    expect(parsePresetName('  Sunset TL ', [])).toEqual({ ok: true, value: 'Sunset TL' });
  });

  it('refuses a blank name', () => {
    expect(parsePresetName('   ', [])).toEqual({ ok: false, message: 'Give the preset a name' });
  });

  it('refuses 41 characters', () => {
    expect(parsePresetName('a'.repeat(41), [])).toEqual({
      ok: false,
      message: 'Use 40 characters or fewer',
    });
  });

  it('counts a character outside the Basic Multilingual Plane once', () => {
    expect(parsePresetName('🌅'.repeat(40), []).ok).toBe(true);
  });

  it('refuses a name that differs from another only in letter case', () => {
    expect(parsePresetName('STARS', STARTING_PRESETS).ok).toBe(false);
  });
});
