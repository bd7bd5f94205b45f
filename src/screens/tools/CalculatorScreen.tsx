import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/ui/Card';
import type { Stat } from '@/ui/Stats';
import { SPACING } from '@/ui/theme';

import { Results } from './Results';
import { type StackScreenProps, StackScreen } from '../common/StackScreen';

/** Below this window height, pinned results and the keyboard would leave no room for a field. */
const MIN_PINNED_WINDOW_HEIGHT = 640;

/** A form under its results, which stay in view while the form scrolls. */
export function CalculatorScreen({
  results,
  children,
  ...screenProps
}: StackScreenProps & { results: Stat[] }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height >= MIN_PINNED_WINDOW_HEIGHT * fontScale;
  const resultCard = (
    <Card>
      <Results results={results} />
    </Card>
  );
  return (
    <>
      {isPinned && <View style={styles.pinned}>{resultCard}</View>}
      <StackScreen {...screenProps}>
        {!isPinned && resultCard}
        {children}
      </StackScreen>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
