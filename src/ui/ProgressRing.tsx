import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme';

const SIZE = 256;
const STROKE_WIDTH = 12;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** `progress` runs from 0 to 1. `children` are centered inside the ring. */
export function ProgressRing({
  progress,
  children,
}: {
  progress: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.surfaceRaised} />
          {progress > 0 && (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    padding: 2 * STROKE_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
