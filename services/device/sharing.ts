export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface SharingService {
  copyText(text: string): void;
  /** Opens the share sheet. Resolves when the user shares or cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
