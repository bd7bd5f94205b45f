import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Calculator from 'lucide-react-native/icons/calculator';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/ui/theme';

import { ActiveSessionBars } from './ActiveSessionBars';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Device', Glyph: Bluetooth },
  { name: 'modes', title: 'Modes', Glyph: LayoutGrid },
  { name: 'tools', title: 'Tools', Glyph: Calculator },
  { name: 'history', title: 'History', Glyph: RotateCcwClock },
  { name: 'settings', title: 'Settings', Glyph: Settings },
];

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        // Five labels have no room to grow at 320 dp.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11 },
      }}
      tabBar={(props) => (
        <>
          <ActiveSessionBars />
          <BottomTabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, title, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ color, focused }) => (
              <Glyph color={color} size={22} strokeWidth={focused ? 2.4 : 1.6} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
