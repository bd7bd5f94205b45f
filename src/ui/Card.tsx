import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme } from './theme';

/** A padded surface for free content. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

/** A surface for rows, with a divider between them. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.divided, { borderColor: colors.surfaceRaised }]}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.lg },
  divided: { borderTopWidth: 1 },
});
