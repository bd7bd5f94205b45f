import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

export interface Stat {
  label: string;
  value: string;
}

/** Figures over their labels, up to three to a line. */
export function Stats({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, stats.length === 4 && styles.halfWidth]}
        >
          <Text variant="title" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, columnGap: SPACING.sm },
  stat: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', gap: 2 },
  halfWidth: { minWidth: '48%' },
});
