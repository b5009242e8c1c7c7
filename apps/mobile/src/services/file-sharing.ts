export interface SharedFile {
  /** Includes the extension, from which iOS derives the file's type. */
  fileName: string;
  mimeType: string;
  base64: string;
}

export interface FileSharing {
  /** Opens the system's share sheet. Resolves when it closes, whether or not the user chose a recipient. */
  shareFile(file: SharedFile): Promise<void>;
}
