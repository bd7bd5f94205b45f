import { File, Paths } from 'expo-file-system';

import type { FileSystem } from '@/services/storage/fileSystem';

export function createFileSystem(): FileSystem {
  return {
    hasFile: async (fileName) => getFile(fileName).exists,
    readText: async (fileName) => getFile(fileName).text(),
    writeText: async (fileName, text) => getFile(fileName).write(text),
    moveFile: async (sourceName, targetName) =>
      getFile(sourceName).move(getFile(targetName), { overwrite: true }),
  };
}

/** Never cached: `move` changes the URI of the object that it is called on. */
function getFile(fileName: string): File {
  return new File(Paths.document, fileName);
}
