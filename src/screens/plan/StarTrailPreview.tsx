import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { calculateStarArcDegrees } from '@/domain/planning/starArc';
import { Chart } from '@/ui/Chart';
import { useTheme } from '@/ui/theme';

const SKY_RADIUS = 66;
const STAR_COUNT = 24;
const MAX_TRAIL_RADIUS = 60;
/** Successive multiples of the golden angle spread the stars evenly around the pole. */
const GOLDEN_ANGLE_DEGREES = 137.5;

/** The sky around the celestial pole, with trails of the arc that `durationMs` gives. */
export function StarTrailPreview({ durationMs }: { durationMs: number }): ReactElement {
  const { colors } = useTheme();
  const arcFraction = calculateStarArcDegrees(durationMs) / 360;
  const trails = Array.from({ length: STAR_COUNT }, (_, index) => {
    const radius = MAX_TRAIL_RADIUS * Math.sqrt((index + 1) / STAR_COUNT);
    const circumference = 2 * Math.PI * radius;
    return (
      <Circle
        key={index}
        r={radius}
        transform={`rotate(${index * GOLDEN_ANGLE_DEGREES})`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.2}
        strokeLinecap="round"
        strokeDasharray={[arcFraction * circumference, circumference]}
      />
    );
  });
  return (
    <Chart label="Star trails around the pole" height={2 * SKY_RADIUS}>
      {(width) => (
        <G transform={`translate(${width / 2} ${SKY_RADIUS})`}>
          <Circle r={SKY_RADIUS} fill={colors.background} />
          <Circle r={1.5} fill={colors.text} />
          {trails}
        </G>
      )}
    </Chart>
  );
}
