import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { MIN_TOUCH_SIZE, RADIUS } from '@/ui/theme';

/** A thumbnail, or an icon in the night theme. It takes up its space before the first photo too. */
export function LastPhoto(): ReactElement {
  const uri = useAppSelector((state) => state.phone.lastPhotoUri);
  const isNightTheme = useAppSelector((state) => state.settings.isNightTheme);
  return (
    <View style={styles.thumbnail}>
      {uri !== null &&
        (isNightTheme ? (
          <Icon icon={ImageIcon} size={32} />
        ) : (
          <Image accessible aria-label="Last photo" source={{ uri }} style={styles.thumbnail} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
