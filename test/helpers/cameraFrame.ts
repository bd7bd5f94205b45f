import { Platform } from 'react-native';
import type { CameraOrientation } from 'react-native-vision-camera';

/** Returns a VisionCamera YUV frame with the luma `rows`, each followed by two padding bytes. */
export function createMockFrame(
  rows: number[][],
  orientation: CameraOrientation = 'up',
  isMirrored = false,
) {
  const width = rows[0]?.length ?? 0;
  const bytesPerRow = width + 2;
  const lumaPlane = {
    width: Platform.OS === 'android' ? bytesPerRow : width,
    bytesPerRow,
    getPixelBuffer: () => Uint8Array.from(rows.flatMap((row) => [...row, 0, 0])).buffer,
  };
  return {
    width,
    height: rows.length,
    bytesPerRow: 0,
    orientation,
    isMirrored,
    getPlanes: () => [lumaPlane],
    dispose: jest.fn(),
  };
}
