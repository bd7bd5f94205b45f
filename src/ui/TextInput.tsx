import { type ReactElement, useState } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { textStyles } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from './theme';

/** Alpha for the selection highlight, under which the text must stay legible. */
const SELECTION_ALPHA_HEX = '80';

interface TextInputProps extends Omit<NativeTextInputProps, 'onFocus' | 'onBlur'> {
  onFocusChange?: (isFocused: boolean) => void;
}

export function TextInput({ style, onFocusChange, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(newIsFocused: boolean): void {
    setIsFocused(newIsFocused);
    onFocusChange?.(newIsFocused);
  }

  return (
    <NativeTextInput
      autoCorrect={false}
      returnKeyType="done"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent + SELECTION_ALPHA_HEX}
      cursorColor={colors.accent}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      style={[
        styles.input,
        textStyles.strong,
        { color: colors.text, outlineColor: colors.accent, outlineWidth: isFocused ? 2 : 0 },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: RADIUS.control,
    outlineStyle: 'solid',
    outlineOffset: -2,
    fontVariant: ['tabular-nums'],
  },
});
