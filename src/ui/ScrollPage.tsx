import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { MIN_TOUCH_SIZE, SPACING, useTheme } from './theme';

interface ScrollPageProps {
  children: ReactNode;
  /** The primary action, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** The height of the system area that the page extends under. */
  bottomInset: number;
}

export function ScrollPage({ children, footer, bottomInset }: ScrollPageProps): ReactElement {
  const { colors } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        // Leaves room for the focused field's error above the footer.
        bottomOffset={footerHeight + MIN_TOUCH_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: footer ? 0 : bottomInset }}
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.background, paddingBottom: SPACING.md + bottomInset },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
