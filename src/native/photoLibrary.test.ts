import { Asset } from 'expo-media-library';

import { createPhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }));

it('creates an asset outside any album', async () => {
  await createPhotoLibrary().savePhoto('file:///cache/photo.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///cache/photo.jpg');
});

it('rejects when the library refuses the photo', async () => {
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error('storage is full'));

  await expect(createPhotoLibrary().savePhoto('file:///a.jpg')).rejects.toThrow('storage is full');
});
