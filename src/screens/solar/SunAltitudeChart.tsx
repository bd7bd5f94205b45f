import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polyline, Rect } from 'react-native-svg';

import type { SolarDay } from '@/domain/calculators/solarDay';
import { calculateSunAltitudeDeg } from '@/domain/calculators/sunAltitude';
import { Chart } from '@/ui/Chart';
import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

const HEIGHT = 104;
const SUN_RADIUS = 8;
/** The axis extends at least this far on each side of the horizon, which so stays in view. */
const MIN_EXTENT_DEG = 6;

interface SunAltitudeChartProps {
  day: SolarDay;
  /** The time at which to draw the sun on its curve. */
  markerTimeMs: number | null;
}

export function SunAltitudeChart({ day, markerTimeMs }: SunAltitudeChartProps): ReactElement {
  const { colors } = useTheme();
  const { altitudeCurve, bounds, location } = day;
  const altitudesDeg = altitudeCurve.map(({ altitudeDeg }) => altitudeDeg);
  const peakDeg = Math.max(...altitudesDeg);
  const topDeg = Math.max(peakDeg, MIN_EXTENT_DEG);
  const bottomDeg = Math.min(...altitudesDeg, -MIN_EXTENT_DEG);

  const getY = (altitudeDeg: number): number =>
    SUN_RADIUS + ((topDeg - altitudeDeg) / (topDeg - bottomDeg)) * (HEIGHT - 2 * SUN_RADIUS);
  const getX = (timeMs: number, width: number): number =>
    SUN_RADIUS +
    ((timeMs - bounds.startMs) / (bounds.endMs - bounds.startMs)) * (width - 2 * SUN_RADIUS);
  const horizonY = getY(0);

  return (
    <View style={styles.chart}>
      <Chart label="The sun’s altitude from midnight to midnight" height={HEIGHT}>
        {(width) => (
          <>
            <Rect
              y={horizonY}
              width={width}
              height={HEIGHT - horizonY}
              fill={colors.surfaceRaised}
              fillOpacity={0.6}
            />
            <Line x2={width} y1={horizonY} y2={horizonY} stroke={colors.textMuted} />
            <Polyline
              points={altitudeCurve
                .map(({ timeMs, altitudeDeg }) => `${getX(timeMs, width)},${getY(altitudeDeg)}`)
                .join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
            {markerTimeMs !== null && (
              <Circle
                cx={getX(markerTimeMs, width)}
                cy={getY(calculateSunAltitudeDeg(location, markerTimeMs))}
                r={SUN_RADIUS}
                fill={colors.accent}
              />
            )}
          </>
        )}
      </Chart>
      <View style={styles.legend}>
        {['00:00', `Highest ${Math.round(peakDeg)}°`.replace('-', '−'), '24:00'].map((label) => (
          <Text key={label} variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  legend: { flexDirection: 'row', justifyContent: 'space-between' },
});
