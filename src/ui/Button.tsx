import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { type ColorName, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, Record<'fill' | 'border' | 'label', ColorName>> = {
  primary: { fill: 'accent', border: 'accent', label: 'onAccent' },
  secondary: { fill: 'surfaceRaised', border: 'surfaceRaised', label: 'text' },
  danger: { fill: 'background', border: 'danger', label: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  disabled,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Text variant="strong" color={labelColor} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
});
