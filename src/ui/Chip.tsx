import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  icon,
  disabled,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.accent : colors.surfaceRaised },
        ]}
      >
        {icon && <Icon icon={icon} color={labelColor} size={16} />}
        <Text variant="label" color={labelColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
