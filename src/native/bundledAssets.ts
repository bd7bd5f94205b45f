import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { BundledAssets } from '@/services/bundledAssets';

export function createBundledAssets(): BundledAssets {
  return {
    async readText(assetId) {
      // In a release build this needs no network: on Android it copies the resource to a file.
      const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
      if (localUri === null) throw new Error(`asset name=${name} has no localUri`);
      return new File(localUri).text();
    },
  };
}
