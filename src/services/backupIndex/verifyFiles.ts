import type { Services } from '@/services/createServices';
import type { FileDigest, MeasuredDigest, PhotoFile } from '@/types/backup.types';
import type { ExternalFile } from '@/types/externalStorage.types';
import { isCompleteJpeg } from '@/utils/jpegSegments';
import { rethrowLocalFailure } from './rethrowLocalFailure';

const getPhoneExpectation = ({ rowDigest, copyDigest }: PhotoFile): FileDigest => ({
  sha256: rowDigest.sha256 ?? copyDigest?.sha256 ?? null,
  sizeBytes: rowDigest.sizeBytes ?? copyDigest?.sizeBytes ?? null,
});

/** Each side is compared with the hash that was recorded for it, so a disagreement never replaces an intact file. */
export const getDriveExpectation = (file: PhotoFile): FileDigest =>
  file.copyDigest?.sha256 ? file.copyDigest : getPhoneExpectation(file);

/**
 * Resolves to the digest of the file at `path`, or to null if it is missing or damaged. Without an expected hash, only
 * a truncation can be detected.
 */
export const verifyFile = async (
  { fileStorage, computeSha256 }: Services,
  path: string,
  expected: FileDigest,
): Promise<MeasuredDigest | null> => {
  if (!fileStorage.getFileSize(path)) return null;
  const bytes = await fileStorage.readFile(path);
  const digest = { sizeBytes: bytes.length, sha256: await computeSha256(bytes) };
  if (expected.sha256 !== null) return digest.sha256 === expected.sha256 ? digest : null;

  const isComplete = path.endsWith('.jpg') ? isCompleteJpeg(bytes) : bytes.length >= (expected.sizeBytes ?? 0);
  return isComplete ? digest : null;
};

export const verifyPhoneFile = (services: Services, file: PhotoFile): Promise<MeasuredDigest | null> =>
  verifyFile(services, file.path, getPhoneExpectation(file));

/** Copies `copy` from the drive into `stagingDirectory`. Resolves to null, and leaves no file, unless it is intact. */
export const stageDriveFile = async (
  services: Services,
  file: PhotoFile,
  copy: ExternalFile,
  stagingDirectory: string,
): Promise<MeasuredDigest | null> => {
  const stagingPath = `${stagingDirectory}/${file.fileName}`;
  const expected = getDriveExpectation(file);
  try {
    await copy.copyToStorage(stagingPath);
    const digest = await verifyFile(services, stagingPath, expected);
    if (digest && digest.sizeBytes === (expected.sizeBytes ?? digest.sizeBytes)) return digest;
    throw new Error(`Digest mismatch: path=${file.path}`);
  } catch (error) {
    await rethrowLocalFailure(services, error);
    services.fileStorage.deleteFile(stagingPath);
    return null;
  }
};
