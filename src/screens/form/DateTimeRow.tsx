import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { Row } from '@/ui/Row';
import { useTheme } from '@/ui/theme';

import { useServices } from '../common/useServices';

interface DateTimeRowProps extends Pick<DateTimePickerProps, 'kind' | 'value' | 'onChange'> {
  label: string;
  error?: string;
}

export function DateTimeRow({ label, error, ...props }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const appearance = {
    isDark,
    textColor: colors.text,
    backgroundColor: colors.surfaceRaised,
    accentColor: colors.accent,
  };
  return (
    <Row label={label} error={error}>
      <DateTimePicker {...props} accessibilityLabel={label} appearance={appearance} />
    </Row>
  );
}
