import { MINUTE_MS } from '@bus/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../services/file-sharing';

const ROOT_DIRECTORY_NAME = 'shared-files';
// On Android the share sheet can close before the receiving app has read the file.
const FILE_RETENTION_MS = 2 * MINUTE_MS;

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // The next start of the app deletes it.
  }
}

/** A shared file can hold passenger data, so it is deleted after use, or at the next start of the app. */
export function createFileSharing(): FileSharing {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  deleteDirectory(rootDirectory);
  let shareCount = 0;

  return {
    async shareFile({ fileName, mimeType, base64 }) {
      // One directory per share, so that a delayed deletion cannot remove a later file of the same name.
      shareCount += 1;
      const directory = new Directory(rootDirectory, String(shareCount));
      try {
        directory.create({ intermediates: true, idempotent: true });
        const file = new File(directory, fileName);
        await file.write(base64, { encoding: 'base64' });
        await shareAsync(file.uri, { mimeType });
      } finally {
        setTimeout(() => deleteDirectory(directory), FILE_RETENTION_MS);
      }
    },
  };
}
