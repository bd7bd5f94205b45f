import { Stack, useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/IconButton';
import { ScrollPage } from '@/ui/ScrollPage';

import { NightThemeButton } from './NightThemeButton';
import { StorageBanners } from './StorageBanners';

interface HeaderProps {
  title: string;
  /** The manual page that the header's button opens. */
  helpPage?: string;
  hasNightThemeButton?: boolean;
}

export interface StackScreenProps extends HeaderProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** Memoized, because setting the options re-renders the navigator, as every keystroke then would. */
const StackHeader = memo(function StackHeader({
  title,
  helpPage,
  hasNightThemeButton,
}: HeaderProps): ReactElement {
  const router = useRouter();

  function renderButton(): ReactElement {
    if (hasNightThemeButton) return <NightThemeButton />;
    return (
      <IconButton
        icon={Info}
        label="Open the manual"
        onPress={() => router.push(`/help/${helpPage}`)}
      />
    );
  }

  return (
    <Stack.Screen
      options={{ title, headerRight: helpPage || hasNightThemeButton ? renderButton : undefined }}
    />
  );
});

/** A scrolling screen under a native stack header. */
export function StackScreen({ footer, children, ...headerProps }: StackScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollPage footer={footer} bottomInset={bottom}>
      <StackHeader {...headerProps} />
      <StorageBanners />
      {children}
    </ScrollPage>
  );
}
