import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { useTheme } from '@/ui/theme';

/** In the night theme, dims and reddens the picture in its parent view. */
export function NightFilter(): ReactElement | null {
  const { colors } = useTheme();
  const isNightTheme = useAppSelector((state) => state.settings.isNightTheme);
  if (!isNightTheme) return null;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.filter, { backgroundColor: colors.surfaceRaised }]}
    />
  );
}

const styles = StyleSheet.create({
  filter: { opacity: 0.8 },
});
