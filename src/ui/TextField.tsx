import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { SPACING, useTheme } from './theme';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  error?: string;
}

/** A full-width input under its label. */
export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        style={[styles.input, { backgroundColor: colors.surfaceRaised }]}
        {...props}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: { paddingHorizontal: SPACING.md },
});
