/** The phone's photo library. The app only adds to it. */
export interface PhotoLibrary {
  /** Copies the image at `fileUri` into the library. Rejects without write permission. */
  savePhoto(fileUri: string): Promise<void>;
}
