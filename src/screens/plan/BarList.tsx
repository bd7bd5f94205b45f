import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

/** Column widths at a font scale of 1. They are fixed, so that all bars share one axis. */
const LABEL_WIDTH = 66;
const VALUE_WIDTH = 92;
const MIN_TRACK_WIDTH = 72;
const BAR_HEIGHT = 8;

interface Bar {
  label: string;
  value: string;
  /** Fractions of the track. A bar of no length is drawn as a dot. */
  start: number;
  end: number;
}

export function BarList({ bars }: { bars: Bar[] }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.list}>
      {bars.map(({ label, value, start, end }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <Text variant="caption" color="textMuted" style={{ width: LABEL_WIDTH * fontScale }}>
            {label}
          </Text>
          <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
            <View style={{ flexGrow: start }} />
            <View style={[styles.bar, { flexGrow: end - start, backgroundColor: colors.accent }]} />
            <View style={{ flexGrow: 1 - end }} />
          </View>
          <Text variant="label" style={[styles.value, { width: VALUE_WIDTH * fontScale }]}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  track: {
    flexGrow: 1,
    flexBasis: MIN_TRACK_WIDTH,
    flexDirection: 'row',
    borderRadius: BAR_HEIGHT / 2,
  },
  bar: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  value: { marginLeft: 'auto', textAlign: 'right' },
});
