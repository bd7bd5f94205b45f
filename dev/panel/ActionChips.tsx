import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/ui/Chip';
import { SPACING } from '@/ui/theme';

/** One button for each entry of `actions`, labelled with its key. */
export function ActionChips({ actions }: { actions: Record<string, () => void> }): ReactElement {
  return (
    <View style={styles.chips}>
      {Object.entries(actions).map(([label, action]) => (
        <Chip key={label} label={label} onPress={action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
