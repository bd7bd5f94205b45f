import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from './theme';

interface SliderRowProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function SliderRow({ label, value, min, max, onChange }: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Row label={label}>
        <Text variant="strong">{value}</Text>
      </Row>
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.surfaceRaised}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginTop: -SPACING.lg },
});
