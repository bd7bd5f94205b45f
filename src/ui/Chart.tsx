import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface ChartProps {
  /** Describes the picture to a screen reader. */
  label: string;
  height: number;
  /** Returns SVG elements, in dp. */
  children: (width: number) => ReactNode;
}

/** An SVG drawing as wide as its parent. */
export function Chart({ label, height, children }: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
