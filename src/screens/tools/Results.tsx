import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Stat } from '@/ui/Stats';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

/** The value of a result while an input is invalid. */
export const NO_RESULT = '–';

const MAX_FONT_SIZE = 48;
const LINE_HEIGHT = 58;
/** The width of a bold tabular digit, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.64;
/** The padding of the page and of the card, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

/** A calculator's main figures, side by side. A long value shrinks, so that the height is constant. */
export function Results({ results }: { results: Stat[] }): ReactElement {
  const columnWidth = (useWindowDimensions().width - HORIZONTAL_INSET) / results.length;
  const characterCount = Math.max(...results.map(({ value }) => value.length));
  const fontSize = Math.min(MAX_FONT_SIZE, columnWidth / (characterCount * CHARACTER_WIDTH_EM));
  return (
    <View style={styles.row}>
      {results.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.result}>
          <Text color="textMuted" isCentered>
            {label}
          </Text>
          <Text
            variant="display"
            isCentered
            allowFontScaling={false}
            style={{ fontSize, lineHeight: LINE_HEIGHT }}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  result: { flex: 1 },
});
