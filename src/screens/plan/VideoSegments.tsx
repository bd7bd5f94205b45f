import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';

import { Chart } from '@/ui/Chart';
import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

const HEIGHT = 8;
const MAX_DIVIDER_WIDTH = 3;

interface VideoSegmentsProps {
  totalMin: number;
  segmentMin: number;
}

/** "2 × 29 min + 2 min". */
function describeSegments(totalMin: number, segmentMin: number): string {
  if (totalMin <= segmentMin) return `1 × ${totalMin} min`;
  const fullSegments = `${Math.floor(totalMin / segmentMin)} × ${segmentMin} min`;
  const remainderMin = totalMin % segmentMin;
  return remainderMin === 0 ? fullSegments : `${fullSegments} + ${remainderMin} min`;
}

/** One dashed line draws any number of segments. */
export function VideoSegments({ totalMin, segmentMin }: VideoSegmentsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.segments}>
      <Chart label="Video segments" height={HEIGHT}>
        {(width) => {
          const segmentWidth = (width * segmentMin) / totalMin;
          const dividerWidth = Math.min(MAX_DIVIDER_WIDTH, segmentWidth / 3);
          return (
            <Line
              x2={width}
              y1={HEIGHT / 2}
              y2={HEIGHT / 2}
              stroke={colors.accent}
              strokeWidth={HEIGHT}
              strokeDasharray={[segmentWidth - dividerWidth, dividerWidth]}
            />
          );
        }}
      </Chart>
      <Text variant="caption" color="textMuted" isCentered>
        {describeSegments(totalMin, segmentMin)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { gap: SPACING.sm },
});
