import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isReleaseMode, type Mode, MODES } from '@/domain/modes/modes';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { getModeIcon } from '../common/modeIcons';

/** Above this font scale, the longest title needs half the width. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function ModeGrid({
  modes,
  needsDevice,
}: {
  modes: { mode: Mode }[];
  needsDevice: boolean;
}): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.33%';
  return (
    <View style={styles.grid}>
      {modes.map(({ mode }) => (
        <View key={mode} style={[styles.cell, { width }]}>
          <Touchable
            disabled={needsDevice}
            accessibilityHint={needsDevice ? 'Connect a trigger' : undefined}
            onPress={() => router.push(`/setup/${mode}`)}
            style={[styles.tile, { backgroundColor: colors.surface }]}
          >
            <Icon icon={getModeIcon(mode)} color={needsDevice ? 'textMuted' : 'accent'} size={26} />
            <Text variant="caption" isCentered>
              {isReleaseMode(mode) ? 'Shutter' : MODES[mode].title}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
