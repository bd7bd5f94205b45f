import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { MIN_TOUCH_SIZE, RADIUS } from '@/ui/theme';

import { NightFilter } from './NightFilter';

/** A thumbnail, which takes up its space before the first photo too. */
export function LastPhoto(): ReactElement {
  const uri = useAppSelector((state) => state.phone.lastPhotoUri);
  return (
    <View style={styles.thumbnail}>
      {uri !== null && (
        <>
          <Image accessible aria-label="Last photo" source={{ uri }} style={styles.thumbnail} />
          <NightFilter />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
