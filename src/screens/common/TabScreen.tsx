import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollPage } from '@/ui/ScrollPage';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme';

import type { ScreenProps } from './StackScreen';
import { StorageBanners } from './StorageBanners';

export function TabHeader({
  title,
  headerAction,
}: Pick<ScreenProps, 'title' | 'headerAction'>): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top + SPACING.lg }]}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {headerAction}
    </View>
  );
}

/** The scrolling root screen of a tab, under a large title. */
export function TabScreen({ title, headerAction, footer, children }: ScreenProps): ReactElement {
  return (
    <>
      <TabHeader title={title} headerAction={headerAction} />
      <ScrollPage footer={footer} bottomInset={0}>
        <StorageBanners />
        {children}
      </ScrollPage>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
  },
});
