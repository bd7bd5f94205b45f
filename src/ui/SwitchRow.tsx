import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { RADIUS, useTheme } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row toggles. It draws its own switch, since the system's has parts that cannot be red. */
export function SwitchRow({ label, caption, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row label={label} caption={caption}>
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.surfaceRaised }]}
        >
          <View
            style={[
              styles.thumb,
              isOn && styles.thumbOn,
              { backgroundColor: isOn ? colors.onAccent : colors.textMuted },
            ]}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, marginLeft: 8, borderRadius: RADIUS.pill },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill },
  thumbOn: { alignSelf: 'flex-end' },
});
