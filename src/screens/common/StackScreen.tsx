import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollPage } from '@/ui/ScrollPage';

import { StorageBanners } from './StorageBanners';

export interface ScreenProps {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen under a native stack header. */
export function StackScreen({ title, headerAction, footer, children }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollPage footer={footer} bottomInset={bottom}>
      <Stack.Screen
        options={{ title, headerRight: headerAction ? () => headerAction : undefined }}
      />
      <StorageBanners />
      {children}
    </ScrollPage>
  );
}
