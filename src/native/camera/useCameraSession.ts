import { useEffect, useState } from 'react';
import { type CameraOutput, useCamera } from 'react-native-vision-camera';

import type { CameraPreviewProps } from '@/services/phoneCamera';

interface CameraSessionOptions extends Omit<CameraPreviewProps, 'style'> {
  outputs: CameraOutput[];
}

export interface CameraSessionState {
  error: Error | null;
  isInterrupted: boolean;
}

/** Runs the default camera for `facing`, on which zoom 1 is the normal lens on both platforms. */
export function useCameraSession(options: CameraSessionOptions): CameraSessionState {
  const { facing, zoom, isActive, outputs, onError } = options;
  const [startCount, setStartCount] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const [isInterrupted, setIsInterrupted] = useState(false);

  const controller = useCamera({
    device: facing,
    isActive,
    outputs,
    // With 'auto', iOS reports isMirrored=false for any buffer, which leaves its rotation ambiguous.
    mirrorMode: facing === 'front' ? 'on' : 'off',
    onConfigured: () => setError(null),
    onStarted() {
      setStartCount((count) => count + 1);
      setError(null);
      setIsInterrupted(false);
    },
    onError(sessionError) {
      setError(sessionError);
      onError(sessionError);
    },
    onInterruptionStarted: () => setIsInterrupted(true),
    onInterruptionEnded: () => setIsInterrupted(false),
  });

  // Android rejects a zoom request that precedes the start or that a newer request replaces, and
  // the `zoom` option of useCamera would pass both to onError. Neither stops the camera.
  useEffect(() => {
    if (!controller || startCount === 0) return;
    const clampedZoom = Math.min(Math.max(zoom, controller.minZoom), controller.maxZoom);
    controller.setZoom(clampedZoom).catch(() => {});
  }, [controller, startCount, zoom]);

  return { error, isInterrupted };
}
