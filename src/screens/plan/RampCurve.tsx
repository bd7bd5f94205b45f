import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polygon, Polyline } from 'react-native-svg';

import { formatExposure } from '@/domain/format/formatExposure';
import { formatDecimal } from '@/domain/format/formatNumber';
import type { TimelapseParams } from '@/domain/modes/timelapse';
import { calculateRampStepEv, sampleRampExposuresS } from '@/domain/planning/rampCurve';
import { Chart } from '@/ui/Chart';
import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

const HEIGHT = 64;
const STROKE_WIDTH = 2;

function formatStepEv(stepEv: number): string {
  const magnitude = formatDecimal(Number(Math.abs(stepEv).toPrecision(3)), 6);
  return `${stepEv < 0 ? '−' : '+'}${magnitude} EV a shot`;
}

function formatPoints(exposuresS: number[], width: number): string {
  const longestS = Math.max(...exposuresS);
  return exposuresS
    .map((exposureS, index) => {
      const x = (index / (exposuresS.length - 1)) * width;
      const y = STROKE_WIDTH + (1 - exposureS / longestS) * (HEIGHT - 2 * STROKE_WIDTH);
      return `${x},${y}`;
    })
    .join(' ');
}

export function RampCurve({ params }: { params: TimelapseParams }): ReactElement | null {
  const { colors } = useTheme();
  if (params.bulbRamp === null || params.shots === 1) return null;

  const firstExposure = formatExposure(params.bulbRamp.startExpS);
  const lastExposure = formatExposure(params.bulbRamp.endExpS);
  return (
    <View style={styles.curve}>
      <Text variant="caption" color="textMuted" isCentered>
        {formatStepEv(calculateRampStepEv(params))}
      </Text>
      <Chart label={`Exposure ramp from ${firstExposure} to ${lastExposure}`} height={HEIGHT}>
        {(width) => {
          const points = formatPoints(sampleRampExposuresS(params), width);
          return (
            <>
              <Polygon
                points={`0,${HEIGHT} ${points} ${width},${HEIGHT}`}
                fill={colors.surfaceRaised}
              />
              <Polyline
                points={points}
                fill="none"
                stroke={colors.accent}
                strokeWidth={STROKE_WIDTH}
              />
            </>
          );
        }}
      </Chart>
      <View style={styles.legend}>
        <Text variant="label">{firstExposure}</Text>
        <Text variant="label">{lastExposure}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { gap: SPACING.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
