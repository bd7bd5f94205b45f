import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, useTheme } from './theme';

export const textStyles = StyleSheet.create({
  display: { fontSize: 64, fontWeight: '700' },
  largeTitle: { fontSize: 32, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '600' },
  strong: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 14 },
});

type TextVariant = keyof typeof textStyles;

/** Text that is already large grows less with the system font size, as the platforms' own does. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  largeTitle: 1.4,
  title: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
