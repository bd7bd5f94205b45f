/** Text files in the app's private directory. No operation is atomic. */
export interface FileSystem {
  hasFile(fileName: string): Promise<boolean>;
  readText(fileName: string): Promise<string>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Deletes `targetName` if it exists, then renames. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
}
