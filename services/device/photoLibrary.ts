export interface PhotoLibrary {
  /** Downloads and saves an image. Requires the `photoLibrary` permission and rejects on failure. */
  saveImage(url: string): Promise<void>;
}
