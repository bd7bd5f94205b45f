import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

export interface ChipGroupProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** An array makes the chips checkboxes. */
  selection: Value | readonly Value[] | null;
  onSelect: (value: Value) => void;
  disabled?: boolean;
}

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  const { label, options, selection, onSelect, disabled } = props;
  const isMultiple = Array.isArray(selection);
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? selection.includes(option.value) : selection === option.value}
          disabled={disabled}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
