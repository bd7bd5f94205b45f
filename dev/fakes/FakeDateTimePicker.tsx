import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { z } from 'zod';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

const FORMATS = {
  date: { pattern: 'YYYY-MM-DD', schema: z.iso.date(), width: 136 },
  time: { pattern: 'HH:MM', schema: z.iso.time({ precision: z.TimePrecision.Minute }), width: 88 },
};

/** A text field in place of the platform's picker. It reports only complete, valid values. */
export function FakeDateTimePicker({
  kind,
  value,
  onChange,
  accessibilityLabel,
  appearance,
}: DateTimePickerProps): ReactElement {
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const { pattern, schema, width } = FORMATS[kind];

  function handleChangeText(text: string): void {
    const isValid = schema.safeParse(text).success;
    setInvalidText(isValid ? null : text);
    if (isValid) onChange(text);
  }

  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={invalidText ?? value}
      onChangeText={handleChangeText}
      onBlur={() => setInvalidText(null)}
      placeholder={pattern}
      placeholderTextColor={appearance.textColor}
      selectionColor={appearance.accentColor}
      keyboardType="numbers-and-punctuation"
      keyboardAppearance={appearance.isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        { width, color: appearance.textColor, backgroundColor: appearance.backgroundColor },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    borderRadius: 12,
    fontSize: 17,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
