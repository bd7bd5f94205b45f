import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { createBundledAssets } from './bundledAssets';

describe('createBundledAssets', () => {
  it('reads the local copy of an asset whose URI is an Android resource name', async () => {
    const asset = new Asset({ name: 'faq', type: 'md', uri: 'assets_help_faq' });
    jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
    jest.spyOn(asset, 'downloadAsync').mockImplementation(async () => {
      const localFile = new File(Paths.cache, 'faq.md');
      await localFile.write('# FAQ');
      return Object.assign(asset, { localUri: localFile.uri });
    });

    expect(await createBundledAssets().readText(1)).toBe('# FAQ');
  });
});
