import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or the control around it carries the meaning. */
export function Icon({ icon: Glyph, color = 'accent', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
