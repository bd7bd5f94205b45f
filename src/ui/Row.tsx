import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

const MIN_LABEL_WIDTH = 72;

interface RowProps {
  label: string;
  caption?: string;
  error?: string;
  children?: ReactNode;
}

/** A label with its control or value, which moves to a line of its own if there is no room. */
export function Row({ label, caption, error, children }: RowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <Text>{label}</Text>
          {caption !== undefined && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </View>
        <View style={styles.control}>{children}</View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 6 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.xs,
  },
  label: { flexGrow: 1, paddingVertical: SPACING.xs },
  control: { maxWidth: '100%', marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
});
