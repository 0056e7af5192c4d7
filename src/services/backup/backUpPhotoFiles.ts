import { getFileName } from '@/services/storage/getFileName';
import type { DamagedFile, ManifestPhoto, PhotoRows } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { FileStorage } from '@/types/storage.types';
import { assertNamesPreserved } from './backupLayout';
import { listIrreplaceablePaths, listPhotoPaths } from './photoPaths';

interface PhotoBackupResult extends Pick<ManifestPhoto, 'fileSizes'> {
  copiedBytes: number;
  damagedFiles: DamagedFile[];
}

/**
 * Copies the photo's files that `directory` lacks. A file never changes under its name, so the shorter of two copies is
 * truncated: a shorter one on the drive is replaced, and a longer one is never touched.
 */
export const backUpPhotoFiles = async (
  fileStorage: FileStorage,
  rows: PhotoRows,
  directory: ExternalDirectory,
): Promise<PhotoBackupResult> => {
  const existingCopies = directory.listEntries().files;
  const result: PhotoBackupResult = { fileSizes: {}, copiedBytes: 0, damagedFiles: [] };
  const pathsToCopy: string[] = [];

  for (const path of listPhotoPaths(rows)) {
    const fileName = getFileName(path);
    const existingCopy = existingCopies.get(fileName);
    const localSize = fileStorage.getFileSize(path) ?? 0;
    const externalSize = existingCopy?.getSize() ?? 0;
    // An earlier backup's copy stands in for a file that is missing or truncated on the phone.
    const expectedSize = Math.max(localSize, externalSize);

    if (expectedSize > 0) result.fileSizes[fileName] = expectedSize;
    if (externalSize < expectedSize) {
      existingCopy?.delete();
      pathsToCopy.push(path);
      result.copiedBytes += expectedSize;
    }
    const isLost = expectedSize === 0 && listIrreplaceablePaths(rows).includes(path);
    const isTruncated = localSize > 0 && localSize < externalSize;
    if (isLost || isTruncated) result.damagedFiles.push({ photo: rows.photo, fileName });
  }

  if (pathsToCopy.length > 0) {
    const copyNames = await directory.copyFromStorage(pathsToCopy);
    assertNamesPreserved(pathsToCopy.map(getFileName), copyNames);
  }
  return result;
};
