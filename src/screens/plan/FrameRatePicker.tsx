import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLIP_FRAME_RATES } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';
import { Chip } from '@/ui/Chip';
import { SPACING } from '@/ui/theme';

export function FrameRatePicker(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedFps = useAppSelector((state) => state.settings.clipFps);
  return (
    <View role="radiogroup" aria-label="Clip frame rate" style={styles.picker}>
      {CLIP_FRAME_RATES.map((clipFps) => (
        <Chip
          key={clipFps}
          role="radio"
          label={`${clipFps} fps`}
          isSelected={clipFps === selectedFps}
          onPress={() => dispatch(settingsChanged({ clipFps }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
