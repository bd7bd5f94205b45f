import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { RADIUS, useTheme } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isFilled && { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon icon={icon} color={isFilled ? 'text' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control },
});
