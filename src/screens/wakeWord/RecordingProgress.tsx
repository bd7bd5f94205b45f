import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORDING_COUNT } from '@/store/phone/enrollmentSlice';
import { Icon } from '@/ui/Icon';
import { SPACING } from '@/ui/theme';

export function RecordingProgress({ acceptedCount }: { acceptedCount: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${acceptedCount} of ${RECORDING_COUNT} recorded`}
      style={styles.row}
    >
      {Array.from({ length: RECORDING_COUNT }, (_, index) => (
        <Icon
          key={index}
          icon={index < acceptedCount ? CircleCheck : Circle}
          color={index < acceptedCount ? 'success' : 'textMuted'}
          size={44}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
});
