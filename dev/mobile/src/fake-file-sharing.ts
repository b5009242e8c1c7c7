import type { FileSharing, SharedFile } from '@bus/mobile/src/services/file-sharing';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: SharedFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}

/** A browser has no share sheet, so the preview downloads the file. */
export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, base64 }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64}`;
    link.download = fileName;
    link.click();
  },
};
