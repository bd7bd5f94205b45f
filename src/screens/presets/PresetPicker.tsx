import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { areConfigsEqual, type Mode, type ModeConfig } from '@/domain/modes/modes';
import { useAppSelector } from '@/store/hooks';
import { selectModePresets } from '@/store/presetSelectors';
import { Chip } from '@/ui/Chip';
import { SPACING } from '@/ui/theme';

interface PresetPickerProps {
  mode: Mode;
  /** A preset shows as selected while it equals this. */
  config: ModeConfig | null;
  onPick: (config: ModeConfig) => void;
}

export function PresetPicker({ mode, config, onPick }: PresetPickerProps): ReactElement | null {
  const presets = useAppSelector((state) => selectModePresets(state, mode));
  if (presets.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Presets"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.picker}
      contentContainerStyle={styles.chips}
    >
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          role="radio"
          label={preset.name}
          isSelected={areConfigsEqual(preset.config, config)}
          onPress={() => onPick(preset.config)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
