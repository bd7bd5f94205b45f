import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Rect } from 'react-native-svg';

import type { DepthOfField } from '@/domain/calculators/depthOfField';
import { formatFocusDistance } from '@/domain/calculators/formatFocusDistance';
import type { Units } from '@/domain/units';
import { Chart } from '@/ui/Chart';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

import { NO_RESULT } from '../tools/Results';

const HEIGHT = 44;
const AXIS_Y = HEIGHT / 2;

function describeSplit(
  { subjectDistanceM, nearLimitM, farLimitM }: DepthOfField,
  units: Units,
): string {
  const frontText = formatFocusDistance(subjectDistanceM - nearLimitM, units);
  const backText = formatFocusDistance(farLimitM - subjectDistanceM, units);
  return `${frontText} in front, ${backText} behind`;
}

function SharpRange({ depth, width }: { depth: DepthOfField; width: number }): ReactElement {
  const { colors } = useTheme();
  const { subjectDistanceM, nearLimitM, farLimitM } = depth;
  // As on a lens barrel, the scale compresses toward infinity. The subject is at its center.
  const getX = (distanceM: number): number =>
    (width - 1) * (1 - subjectDistanceM / (distanceM + subjectDistanceM));
  return (
    <>
      <Rect
        x={getX(nearLimitM)}
        y={1}
        width={getX(farLimitM) - getX(nearLimitM)}
        height={HEIGHT - 2}
        rx={4}
        fill={colors.accent}
        fillOpacity={0.22}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Circle cx={getX(subjectDistanceM)} cy={AXIS_Y} r={6} fill={colors.text} />
    </>
  );
}

/** The sharp range around the subject, on a line from the camera to infinity. */
export function FocusRangeDiagram({
  depth,
  units,
}: {
  depth: DepthOfField | null;
  units: Units;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.diagram}>
      <View style={styles.axis}>
        <Icon icon={Camera} color="textMuted" />
        <View style={styles.chart}>
          <Chart label="The sharp range around the subject" height={HEIGHT}>
            {(width) => (
              <>
                <Line x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.textMuted} />
                {depth && <SharpRange depth={depth} width={width} />}
              </>
            )}
          </Chart>
        </View>
        <Text aria-hidden variant="title" color="textMuted">
          ∞
        </Text>
      </View>
      <Text variant="caption" color="textMuted" isCentered>
        {depth ? describeSplit(depth, units) : NO_RESULT}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: SPACING.sm },
  axis: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  chart: { flex: 1 },
});
