import { assertNamesPreserved } from '@/services/backupIndex/backupLayout';
import { getDriveExpectation, stageDriveFile, verifyFile } from '@/services/backupIndex/verifyFiles';
import type { Services } from '@/services/createServices';
import type { MeasuredDigest, PhotoFile } from '@/types/backup.types';
import type { ExternalDirectory, ExternalFile } from '@/types/externalStorage.types';

type MeasuredFile = PhotoFile & MeasuredDigest;

interface PhotoBackupResult {
  /** Copies that were already on the drive, and were read and found intact. */
  verifiedFiles: MeasuredFile[];
  copiedFiles: MeasuredFile[];
  /** Intact neither on the drive nor on the phone. */
  missingFiles: PhotoFile[];
}

/** `size` trusts a copy that an earlier backup has recorded if it still has its size. `content` reads every copy. */
type Verification = 'size' | 'content';

const verifyCopy = async (services: Services, file: PhotoFile, copy: ExternalFile): Promise<MeasuredDigest | null> => {
  const { fileStorage, temporaryFiles } = services;
  // A copy without a recorded hash, left by an interrupted backup, is kept only if it is longer than the phone's file.
  const isUnverifiable = file.copyDigest === null && file.rowDigest.sha256 === null;
  if (isUnverifiable && copy.getSize() <= (fileStorage.getFileSize(file.path) ?? 0)) return null;

  const stagingDirectory = temporaryFiles.createStagingPath();
  try {
    return await stageDriveFile(services, file, copy, stagingDirectory);
  } finally {
    fileStorage.deleteDirectory(stagingDirectory);
  }
};

/** Gives `directory` an intact copy of each of `files`. A copy is only ever replaced by a file that has been verified. */
export const backUpPhotoFiles = async (
  services: Services,
  files: PhotoFile[],
  directory: ExternalDirectory,
  verification: Verification,
): Promise<PhotoBackupResult> => {
  const existingCopies = directory.listEntries().files;
  const result: PhotoBackupResult = { verifiedFiles: [], copiedFiles: [], missingFiles: [] };

  for (const file of files) {
    const copy = existingCopies.get(file.fileName);
    const expected = getDriveExpectation(file);
    if (verification === 'size' && file.copyDigest && copy?.getSize() === expected.sizeBytes) continue;

    const copyDigest = copy && (await verifyCopy(services, file, copy));
    if (copyDigest) {
      result.verifiedFiles.push({ ...file, ...copyDigest });
      continue;
    }
    const phoneDigest = await verifyFile(services, file.path, expected);
    if (phoneDigest) {
      copy?.delete();
      result.copiedFiles.push({ ...file, ...phoneDigest });
    } else {
      result.missingFiles.push(file);
    }
  }

  if (result.copiedFiles.length > 0) {
    const copyNames = await directory.copyFromStorage(result.copiedFiles.map(({ path }) => path));
    assertNamesPreserved(
      result.copiedFiles.map(({ fileName }) => fileName),
      copyNames,
    );
  }
  return result;
};
