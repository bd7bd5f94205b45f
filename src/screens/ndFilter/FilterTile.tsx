import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { NdFilter } from '@/domain/calculators/ndFilter';
import { formatStops } from '@/domain/forms/quantities';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const MIN_TILE_WIDTH = 108;

interface FilterTileProps {
  filter: NdFilter;
  stackedCount: number;
  onPress: () => void;
}

/** Shows the three ways in which makers mark a filter: factor, optical density and stops. */
export function FilterTile({ filter, stackedCount, onPress }: FilterTileProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isSelected = stackedCount > 0;
  const title = stackedCount > 1 ? `${stackedCount} × ${filter.marking}` : filter.marking;
  const caption = `${filter.density.toFixed(1)} · ${formatStops(filter.stops)}`;
  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        {
          flexBasis: MIN_TILE_WIDTH * fontScale,
          backgroundColor: isSelected ? colors.accent : colors.surface,
        },
      ]}
    >
      <Text variant="strong" color={isSelected ? 'onAccent' : 'text'} isCentered>
        {title}
      </Text>
      <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'} isCentered>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
});
