import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADIUS, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ShutterButtonProps {
  label: string;
  size: number;
  /** The button stops something that is running. */
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** The large round button of a remote. */
export function ShutterButton({
  label,
  size,
  isActive,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.ring,
        { width: size, height: size, borderColor: isActive ? colors.danger : colors.accent },
      ]}
    >
      <View style={[styles.face, { backgroundColor: isActive ? colors.surface : colors.accent }]}>
        <Text
          variant="title"
          color={isActive ? 'danger' : 'onAccent'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: 5, borderWidth: 3, borderRadius: RADIUS.pill },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
