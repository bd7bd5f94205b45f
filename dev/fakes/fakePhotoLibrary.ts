import type { PhotoLibrary } from '@/services/photoLibrary';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Returns the URIs of the saved photos, oldest first. */
  getSavedPhotos(): string[];
  setSaveFailing(isFailing: boolean): void;
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  let savedPhotos: string[] = [];
  let isSaveFailing = false;

  return {
    async savePhoto(fileUri) {
      if (isSaveFailing) throw new Error('simulated photo library failure');
      savedPhotos = [...savedPhotos, fileUri];
    },
    getSavedPhotos: () => savedPhotos,
    setSaveFailing(isFailing) {
      isSaveFailing = isFailing;
    },
  };
}
