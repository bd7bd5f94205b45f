import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from './theme';

const MIN_BUTTON_WIDTH = 110;

/** Buttons of equal width, which stack when large text leaves no room for them side by side. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? (
          <View style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
