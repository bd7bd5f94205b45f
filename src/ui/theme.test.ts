import { type Colors, THEMES } from './theme';

/** The relative luminance of WCAG 2. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowestTextContrast(colors: Colors): number {
  const contrasts = [
    colors.text,
    colors.textMuted,
    colors.accent,
    colors.success,
    colors.danger,
  ].flatMap((text) =>
    [colors.background, colors.surface, colors.surfaceRaised].map((fill) =>
      calculateContrast(text, fill),
    ),
  );
  return Math.min(...contrasts, calculateContrast(colors.onAccent, colors.accent));
}

describe('THEMES', () => {
  it('has a text contrast of 7:1 or more in the light theme', () => {
    expect(findLowestTextContrast(THEMES.light.colors)).toBeGreaterThanOrEqual(7);
  });

  it('has a text contrast of 4.5:1 or more in the dark theme', () => {
    expect(findLowestTextContrast(THEMES.dark.colors)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(THEMES.night.colors))(
    'has no green or blue in the night color %s',
    (_, color) => {
      expect(color).toMatch(/^#..0000$/);
    },
  );
});
