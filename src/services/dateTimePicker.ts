/** The platform's picker, shown as a control that displays `value` and opens on a tap. */
export interface DateTimePickerProps {
  kind: 'date' | 'time';
  /** "YYYY-MM-DD" for a date, "HH:MM" for a time. Neither has a time zone. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  appearance: { isDark: boolean; textColor: string; backgroundColor: string; accentColor: string };
}
