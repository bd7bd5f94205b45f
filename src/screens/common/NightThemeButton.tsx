import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';
import { IconButton } from '@/ui/IconButton';

export function NightThemeButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isNightTheme = useAppSelector((state) => state.settings.isNightTheme);
  return (
    <IconButton
      icon={isNightTheme ? Sun : Moon}
      label={isNightTheme ? 'Turn night theme off' : 'Turn night theme on'}
      onPress={() => dispatch(settingsChanged({ isNightTheme: !isNightTheme }))}
    />
  );
}
