import { type ReactElement, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import type { LumaGrid } from '@/domain/detectors/motion/lumaGrid';
import { FACE_FRAME_INTERVAL_MS, type FaceFrame } from '@/domain/detectors/smile/faceFrame';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { CameraPreviewProps, PhoneCamera } from '@/services/phoneCamera';

import { type CameraScene, createSceneFaces, createSceneLumaGrid } from './fakeCameraScene';
import { FakeCameraView } from './FakeCameraView';
import { FAKE_PHOTO_URI } from './fakePhotoUri';
import { createFakeSensor, type FakeSensor } from './fakeSensor';

const LUMA_GRID_INTERVAL_MS = 100;

/** It starts with a still scene that has one resting face. Its sensors also run with no Preview. */
export interface FakePhoneCamera extends PhoneCamera {
  lumaGrids: FakeSensor<LumaGrid>;
  faces: FakeSensor<FaceFrame>;
  /** Moves the subject to the other side of the image, which every sensitivity detects. */
  moveSubject(): void;
  /** Scales the luma of the whole image. 1 is normal. */
  setBrightness(factor: number): void;
  /** A smile that is set before `faces.subscribe` gives the detector's hint, not a detection. */
  setFaces(visibleCount: number, smilingCount: number): void;
  /** Returns true while an active Preview is mounted or a sensor has a subscriber. */
  isActive(): boolean;
  setCaptureFailing(isFailing: boolean): void;
}

interface ActivePreviewProps extends Pick<CameraPreviewProps, 'facing' | 'zoom'> {
  subscribeToScene: (onChange: () => void) => Unsubscribe;
  getScene: () => CameraScene;
}

function ActivePreview({
  subscribeToScene,
  getScene,
  facing,
  zoom,
}: ActivePreviewProps): ReactElement {
  const scene = useSyncExternalStore(subscribeToScene, getScene);
  return <FakeCameraView scene={scene} facing={facing} zoom={zoom} />;
}

export function createFakePhoneCamera(): FakePhoneCamera {
  const sceneChanges = createEmitter();
  let scene: CameraScene = {
    subjectCenterX: 0.25,
    brightness: 1,
    visibleFaceCount: 1,
    smilingFaceCount: 0,
  };
  let previousFaceCount = 0;
  let activePreviewCount = 0;
  let isCaptureFailing = false;

  const lumaGrids = createFakeSensor({
    samplePeriodMs: LUMA_GRID_INTERVAL_MS,
    createSample: (timeMs) => createSceneLumaGrid(scene, timeMs),
  });

  const faces = createFakeSensor({
    samplePeriodMs: FACE_FRAME_INTERVAL_MS,
    createSample(timeMs) {
      // A face that enters the image rests for one frame, which gives the detector its baseline.
      const smilingCount = Math.min(scene.smilingFaceCount, previousFaceCount);
      previousFaceCount = scene.visibleFaceCount;
      return { timeMs, faces: createSceneFaces(scene.visibleFaceCount, smilingCount) };
    },
    onStart() {
      previousFaceCount = scene.visibleFaceCount;
    },
  });

  function getScene(): CameraScene {
    return scene;
  }

  function updateScene(changes: Partial<CameraScene>): void {
    scene = { ...scene, ...changes };
    sceneChanges.emit();
  }

  function subscribeToScene(onChange: () => void): Unsubscribe {
    const unsubscribe = sceneChanges.subscribe(onChange);
    activePreviewCount += 1;
    return () => {
      activePreviewCount -= 1;
      unsubscribe();
    };
  }

  return {
    Preview: ({ facing, zoom, isActive, style }) => (
      <View style={[{ backgroundColor: 'black' }, style]}>
        {isActive && (
          <ActivePreview
            facing={facing}
            zoom={zoom}
            subscribeToScene={subscribeToScene}
            getScene={getScene}
          />
        )}
      </View>
    ),
    lumaGrids,
    faces,
    async capturePhoto() {
      if (activePreviewCount === 0) throw new Error('capturePhoto requires an active Preview');
      if (isCaptureFailing) throw new Error('simulated capture failure');
      return FAKE_PHOTO_URI;
    },
    moveSubject: () => updateScene({ subjectCenterX: 1 - scene.subjectCenterX }),
    setBrightness: (brightness) => updateScene({ brightness }),
    setFaces: (visibleFaceCount, smilingFaceCount) =>
      updateScene({ visibleFaceCount, smilingFaceCount }),
    isActive: () => activePreviewCount > 0 || lumaGrids.isActive() || faces.isActive(),
    setCaptureFailing(isFailing) {
      isCaptureFailing = isFailing;
    },
  };
}
