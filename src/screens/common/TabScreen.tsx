import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollPage } from '@/ui/ScrollPage';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme';

import { StorageBanners } from './StorageBanners';

interface TabHeaderProps {
  title: string;
  headerAction?: ReactNode;
}

interface TabScreenProps extends TabHeaderProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function TabHeader({ title, headerAction }: TabHeaderProps): ReactElement {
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
export function TabScreen({ title, headerAction, footer, children }: TabScreenProps): ReactElement {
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
