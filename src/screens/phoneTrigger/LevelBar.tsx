import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from '@/ui/theme';

interface LevelBarProps {
  label: string;
  /** From 0 to 100, like `threshold`. */
  level: number;
  threshold?: number;
}

export function LevelBar({ label, level, threshold }: LevelBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level)}
      style={styles.bar}
    >
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.level, { width: `${level}%`, backgroundColor: colors.accent }]} />
      </View>
      {threshold !== undefined && (
        <View
          style={[
            styles.threshold,
            { left: `${threshold}%`, backgroundColor: colors.text, borderColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 44, justifyContent: 'center' },
  track: { height: 28, borderRadius: RADIUS.control, overflow: 'hidden' },
  level: { flex: 1 },
  // The border separates the mark from the level in the night theme, where both are red.
  threshold: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 8,
    marginLeft: -4,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
