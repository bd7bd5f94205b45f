import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';

export interface BannerProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'danger';
  /** What mends the problem. */
  action?: { label: string; onPress: () => void };
}

export function Banner({
  title,
  message,
  icon = TriangleAlert,
  tone = 'accent',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors[tone] }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite" style={styles.text}>
          <Text variant="strong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          )}
        </View>
        {action && <Chip {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  text: { alignSelf: 'stretch', gap: 2 },
});
