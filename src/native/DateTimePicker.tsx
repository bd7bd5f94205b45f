import PlatformPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { formatCalendarDate } from '@/domain/calculators/timeZone';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

/** Values have no time zone. In UTC, no clock change skips or repeats one of them. */
const TIME_ZONE = 'UTC';

/** Day before month and a 24-hour clock, as everywhere else in the app. */
const LOCALE = 'en-GB';

export function DateTimePicker({
  kind,
  value,
  onChange,
  accessibilityLabel,
  appearance: { isDark, textColor, backgroundColor, accentColor },
}: DateTimePickerProps): ReactElement {
  const [isIosPickerOpen, setIsIosPickerOpen] = useState(false);
  const date = new Date(kind === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
  const valueText = kind === 'date' ? formatCalendarDate(value) : value;
  const pickerProps = {
    mode: kind,
    value: date,
    timeZoneName: TIME_ZONE,
    onValueChange(_event: unknown, pickedDate: Date): void {
      const isoText = pickedDate.toISOString();
      onChange(kind === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setIsIosPickerOpen(true);
      return;
    }
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      positiveButton: { textColor: accentColor },
      negativeButton: { textColor: accentColor },
    });
  }

  function closeIosPicker(): void {
    setIsIosPickerOpen(false);
  }

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: valueText }}
        onPress={openPicker}
        style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
      >
        <Text style={[styles.buttonText, { color: textColor }]}>{valueText}</Text>
      </Pressable>
      <Modal
        visible={isIosPickerOpen}
        transparent
        animationType="fade"
        onRequestClose={closeIosPicker}
      >
        <View style={styles.backdrop} onAccessibilityEscape={closeIosPicker}>
          <Pressable accessible={false} onPress={closeIosPicker} style={StyleSheet.absoluteFill} />
          <View style={[styles.dialog, { backgroundColor }]}>
            {/* Only the spinner accepts a text color. */}
            <PlatformPicker
              {...pickerProps}
              testID="iosPicker"
              display="spinner"
              locale={LOCALE}
              textColor={textColor}
              themeVariant={isDark ? 'dark' : 'light'}
            />
            <Pressable
              accessibilityRole="button"
              onPress={closeIosPicker}
              style={({ pressed }) => [styles.button, pressed && styles.pressed]}
            >
              <Text style={[styles.buttonText, { color: accentColor }]}>Done</Text>
            </Pressable>
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  buttonText: { fontSize: 17, fontWeight: '600', fontVariant: ['tabular-nums'] },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  dialog: { borderRadius: 16, paddingVertical: 8 },
});
