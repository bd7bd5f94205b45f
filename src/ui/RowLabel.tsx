import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

const MIN_WIDTH = 72;
const CHARACTER_WIDTH = 9;

/** A word longer than this, as in a preset's name, may break. */
const MAX_UNBROKEN_WORD_LENGTH = 12;

/** Takes the free width of a row, and asks for enough to keep its longest word on one line. */
export function RowLabel({ label, caption }: { label: string; caption?: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const wordLength = Math.min(
    Math.max(...label.split(/[ -]/).map((word) => word.length)),
    MAX_UNBROKEN_WORD_LENGTH,
  );
  return (
    <View
      style={[
        styles.label,
        { flexBasis: Math.max(MIN_WIDTH, wordLength * CHARACTER_WIDTH) * fontScale },
      ]}
    >
      <Text>{label}</Text>
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: SPACING.xs },
});
