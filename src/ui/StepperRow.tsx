import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { type KeyboardTypeOptions, StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextInput } from './TextInput';

const MIN_INPUT_WIDTH = 84;
const CHARACTER_WIDTH = 10.5;

interface StepperRowProps {
  label: string;
  caption?: string;
  error?: string;
  text: string;
  /** The text that each button sets, or null at the end of the range. */
  previousText: string | null;
  nextText: string | null;
  keyboardType: KeyboardTypeOptions;
  onChange: (text: string) => void;
}

/** A value that can be typed or stepped. */
export function StepperRow(props: StepperRowProps): ReactElement {
  const { label, caption, error, text, previousText, nextText, keyboardType, onChange } = props;
  const { fontScale } = useWindowDimensions();
  const width = Math.max(MIN_INPUT_WIDTH, text.length * CHARACTER_WIDTH) * fontScale;
  // Android selects all text at the first layout of a focused input, so a resize in mid-entry would
  // make the next keystroke replace what was typed.
  const [focusedWidth, setFocusedWidth] = useState<number | null>(null);
  return (
    <Row label={label} caption={caption} error={error}>
      <IconButton
        isFilled
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={previousText === null}
        onPress={() => onChange(previousText ?? text)}
      />
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={onChange}
        keyboardType={keyboardType}
        autoCapitalize="none"
        selectTextOnFocus
        onFocusChange={(isFocused) => setFocusedWidth(isFocused ? width : null)}
        style={[styles.input, { width: focusedWidth ?? width }]}
      />
      <IconButton
        isFilled
        icon={Plus}
        label={`Increase ${label}`}
        disabled={nextText === null}
        onPress={() => onChange(nextText ?? text)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
