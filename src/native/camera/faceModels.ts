import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import detectionAssetId from '../../../assets/models/face_detection.tflite';
import landmarksAssetId from '../../../assets/models/face_landmarks.tflite';

export interface FaceModels {
  detection: TfliteModel;
  landmarks: TfliteModel;
}

async function loadModel(assetId: number): Promise<TfliteModel> {
  // An Android release build resolves an asset ID to a resource name, and the loader needs a URL.
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`model asset name=${name} has no localUri`);
  // The empty delegate list selects the CPU, which every phone supports.
  return loadTensorflowModel({ url: localUri }, []);
}

/** Loads the models when `isEnabled` becomes true, and releases them when it becomes false. */
export function useFaceModels(
  isEnabled: boolean,
  onError: (error: Error) => void,
): FaceModels | null {
  const [models, setModels] = useState<FaceModels | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    let isCancelled = false;
    Promise.all([loadModel(detectionAssetId), loadModel(landmarksAssetId)]).then(
      ([detection, landmarks]) => {
        if (!isCancelled) setModels({ detection, landmarks });
      },
      (cause: unknown) => {
        if (!isCancelled) onError(new Error('face models failed to load', { cause }));
      },
    );
    return () => {
      isCancelled = true;
      // The camera thread may still be running a model, so the garbage collector frees them.
      setModels(null);
    };
  }, [isEnabled, onError]);

  return models;
}
