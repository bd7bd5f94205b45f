import { Asset } from 'expo-media-library';

import type { PhotoLibrary } from '@/services/photoLibrary';

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async savePhoto(fileUri) {
      // Without an album argument, write-only permission is sufficient.
      await Asset.create(fileUri);
    },
  };
}
