import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from './ErrorText';
import { RowLabel } from './RowLabel';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

interface RowProps {
  label: string;
  caption?: string;
  error?: string;
  children?: ReactNode;
}

/** A label with its control or value, which moves to a line of its own if there is no room. */
export function Row({ label, caption, error, children }: RowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <RowLabel label={label} caption={caption} />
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
  control: { maxWidth: '100%', marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
});
