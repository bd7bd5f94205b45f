import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileSystem } from '@/services/storage/fileSystem';

/** One AsyncStorage entry a file, which survives a reload in Expo Go and in a browser. */
export function createPersistentFileSystem(): FileSystem {
  return {
    hasFile: async (fileName) => (await AsyncStorage.getItem(getKey(fileName))) !== null,
    readText,
    writeText,
    async moveFile(sourceName, targetName) {
      await writeText(targetName, await readText(sourceName));
      await AsyncStorage.removeItem(getKey(sourceName));
    },
  };
}

async function readText(fileName: string): Promise<string> {
  const text = await AsyncStorage.getItem(getKey(fileName));
  if (text === null) throw new Error(`ENOENT: no file with fileName=${fileName}`);
  return text;
}

function writeText(fileName: string, text: string): Promise<void> {
  return AsyncStorage.setItem(getKey(fileName), text);
}

/** In a browser, every project served from the same localhost port shares one storage. */
function getKey(fileName: string): string {
  return `camera-trigger/${fileName}`;
}
