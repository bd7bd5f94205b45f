import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message: string;
}

export function EmptyState({ icon, title, message }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon icon={icon} size={40} />
      <Text variant="title" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
});
