import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Polyline } from 'react-native-svg';

import { READING_CAPACITY } from '@/services/readingBuffer';
import { Chart } from '@/ui/Chart';
import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

import { useServices } from './useServices';

const HEIGHT = 170;
const STROKE_WIDTH = 2;

function getY(level: number): number {
  return STROKE_WIDTH + (1 - level / 100) * (HEIGHT - 2 * STROKE_WIDTH);
}

/** The device's recent readings. This is the only component that a reading re-renders. */
export function SensorGraph({ threshold }: { threshold: number | undefined }): ReactElement {
  const { colors } = useTheme();
  const { subscribe, getSnapshot } = useServices().deviceReadings;
  const levels = useSyncExternalStore(subscribe, getSnapshot);
  const firstIndex = READING_CAPACITY - levels.length;
  return (
    <View style={styles.graph}>
      <View style={styles.legend}>
        <Text variant="label">Level {levels.at(-1)?.toFixed() ?? '–'}</Text>
        {threshold !== undefined && (
          <Text variant="caption" color="textMuted">
            Threshold {threshold}
          </Text>
        )}
      </View>
      <Chart label="Sensor graph" height={HEIGHT}>
        {(width) => (
          <>
            <Line x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.surfaceRaised} />
            {threshold !== undefined && (
              <Line
                x2={width}
                y1={getY(threshold)}
                y2={getY(threshold)}
                stroke={colors.textMuted}
                strokeDasharray={[5, 5]}
              />
            )}
            <Polyline
              points={levels
                .map(
                  (level, index) =>
                    `${((firstIndex + index) * width) / READING_CAPACITY},${getY(level)}`,
                )
                .join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={STROKE_WIDTH}
              strokeLinejoin="round"
            />
          </>
        )}
      </Chart>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
