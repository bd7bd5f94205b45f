export interface SystemAppearance {
  /** Sets the appearance of what the OS draws for the app: keyboard, pickers and menus. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'auto'): void;
}
