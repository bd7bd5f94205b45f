import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ZOOM_FIELD } from '@/domain/modes/phoneModes';
import type { CameraPreviewProps } from '@/services/phoneCamera';
import { useAppSelector } from '@/store/hooks';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, useTheme } from '@/ui/theme';

import { LastPhoto } from './LastPhoto';
import { NightFilter } from './NightFilter';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from '../common/useServices';

/** That of a portrait photo, so that the preview crops nothing. */
const ASPECT_RATIO = 3 / 4;

export interface Framing {
  camera: CameraPreviewProps['facing'];
  zoom: number;
}

interface CameraViewProps {
  framing: Framing;
  /** The preview's maximum share of the window's height. */
  heightShare: number;
  onFramingChange: (framing: Framing) => void;
  onError: (error: Error) => void;
}

/** Large enough to be read by the people in the picture. */
function ShotCountdown(): ReactElement | null {
  const { colors } = useTheme();
  const countdown = useAppSelector((state) => state.phone.countdown);
  if (countdown?.purpose !== 'shot') return null;
  return (
    <View style={[styles.countdown, { backgroundColor: colors.background }]}>
      <Text variant="display" isCentered role="timer">
        {countdown.remainingS}
      </Text>
    </View>
  );
}

/** The camera preview, beside its lens and zoom controls and the last photo. */
export function CameraView({
  framing,
  heightShare,
  onFramingChange,
  onError,
}: CameraViewProps): ReactElement {
  const { Preview } = useServices().phoneCamera;
  const { colors } = useTheme();
  const isVisible = useIsScreenVisible();
  const maxWidth = useWindowDimensions().height * heightShare * ASPECT_RATIO;
  const { camera, zoom } = framing;
  const otherCamera = camera === 'front' ? 'back' : 'front';
  return (
    <View style={styles.row}>
      <View style={[styles.frame, { maxWidth, backgroundColor: colors.surface }]}>
        <View style={styles.preview}>
          <Preview
            facing={camera}
            zoom={zoom}
            isActive={isVisible}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
          <NightFilter />
          <ShotCountdown />
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          isFilled
          icon={SwitchCamera}
          label={`Switch to the ${otherCamera} lens`}
          onPress={() => onFramingChange({ camera: otherCamera, zoom })}
        />
        <View style={styles.zoom}>
          <IconButton
            isFilled
            icon={ZoomIn}
            label="Zoom in"
            disabled={zoom >= ZOOM_FIELD.max}
            onPress={() => onFramingChange({ camera, zoom: zoom + 1 })}
          />
          <Text variant="label" isCentered aria-label={`Zoom ${zoom}`}>
            {zoom}×
          </Text>
          <IconButton
            isFilled
            icon={ZoomOut}
            label="Zoom out"
            disabled={zoom <= ZOOM_FIELD.min}
            onPress={() => onFramingChange({ camera, zoom: zoom - 1 })}
          />
        </View>
        <LastPhoto />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  frame: { flex: 1, alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  preview: { aspectRatio: ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  countdown: {
    width: 112,
    height: 112,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    opacity: 0.85,
  },
  controls: { alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  zoom: { alignItems: 'center', gap: SPACING.xs },
});
