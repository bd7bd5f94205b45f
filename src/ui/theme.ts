import { createContext, useContext } from 'react';

export interface Colors {
  background: string;
  surface: string;
  surfaceRaised: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  success: string;
  danger: string;
}

export type ColorName = keyof Colors;

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const THEMES = {
  dark: {
    isDark: true,
    colors: {
      background: '#0c0d10',
      surface: '#191b20',
      surfaceRaised: '#2a2d35',
      text: '#f4f5f7',
      textMuted: '#a9aeb9',
      accent: '#ffb020',
      onAccent: '#0c0d10',
      success: '#4cd68a',
      danger: '#ff7a70',
    },
  },
  light: {
    isDark: false,
    colors: {
      background: '#f2f3f5',
      surface: '#ffffff',
      surfaceRaised: '#e3e5ea',
      text: '#111318',
      textMuted: '#41454e',
      accent: '#6b3800',
      onAccent: '#ffffff',
      success: '#08502b',
      danger: '#8c150e',
    },
  },
  night: {
    isDark: true,
    colors: {
      background: '#000000',
      surface: '#140000',
      surfaceRaised: '#2e0000',
      text: '#ff0000',
      textMuted: '#d00000',
      accent: '#ff0000',
      onAccent: '#000000',
      success: '#ff0000',
      danger: '#ff0000',
    },
  },
} satisfies Record<string, Theme>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.7)';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
