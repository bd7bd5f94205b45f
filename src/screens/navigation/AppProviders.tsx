import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import type { Services } from '@/services/services';
import type { AppStore } from '@/store/createAppStore';
import { useAppSelector } from '@/store/hooks';
import { ThemeContext, THEMES } from '@/ui/theme';

import { ServicesContext, useServices } from '../common/useServices';

/** Renders nothing until the settings have loaded, which keeps the splash screen up. */
function ThemedContent({ children }: PropsWithChildren): ReactElement | null {
  const { systemAppearance } = useServices();
  const isLoaded = useAppSelector((state) => state.storage.isLoaded);
  const choice = useAppSelector(({ settings }) =>
    settings.isNightTheme ? 'night' : settings.theme,
  );
  const systemTheme = useColorScheme() === 'light' ? THEMES.light : THEMES.dark;

  useEffect(() => {
    if (choice === 'system') systemAppearance.setColorScheme('auto');
    else systemAppearance.setColorScheme(THEMES[choice].isDark ? 'dark' : 'light');
  }, [choice, systemAppearance]);

  if (!isLoaded) return null;
  return (
    <ThemeContext value={choice === 'system' ? systemTheme : THEMES[choice]}>
      {/* Preloading focuses a hidden field on iOS, which can flash a light keyboard at launch. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </ThemeContext>
  );
}

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<{ services: Services; store: AppStore }>): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemedContent>{children}</ThemedContent>
      </Provider>
    </ServicesContext>
  );
}
