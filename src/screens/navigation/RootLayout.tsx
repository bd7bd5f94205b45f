import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { loadHistory } from '@/store/storage/persistence';
import { textStyles } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

export function RootLayout(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors, isDark } = useTheme();

  // History can be long, so it is read after the first screen has appeared.
  useEffect(() => void dispatch(loadHistory()), [dispatch]);

  const systemBarStyle = isDark ? 'light' : 'dark';
  const navigationColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.surface,
    notification: colors.danger,
  };
  return (
    <ThemeProvider value={{ dark: isDark, colors: navigationColors, fonts: DefaultTheme.fonts }}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      <Stack
        screenOptions={{
          title: '',
          headerStyle: { backgroundColor: colors.background },
          headerTitleStyle: { ...textStyles.strong, color: colors.text },
          headerTitleAlign: 'center',
          headerTintColor: colors.accent,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </ThemeProvider>
  );
}
