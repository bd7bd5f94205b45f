import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  title: { marginHorizontal: SPACING.xs },
});
