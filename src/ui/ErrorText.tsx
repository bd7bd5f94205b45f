import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme';

/** An inline error. The icon marks it in the night theme, where all text is red. */
export function ErrorText({ message }: { message?: string }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  message: { flex: 1 },
});
