import type { Services } from '@/services/createServices';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import type { FileWrittenListener } from '@/types/export.types';
import type { FileWriter } from '@/types/storage.types';
import { createArchiveWriter, type ArchiveWriter, type Checksums } from './createArchiveWriter';

/** An upper bound on an entry's ZIP headers and its line in `SHA256SUMS`, for a path of at most 230 characters. */
export const ENTRY_OVERHEAD_BYTES = 1000;

interface PartOptions {
  /** The path of a single archive, without its extension. */
  basePath: string;
  maxPartSizeBytes: number;
  onFileWritten: FileWrittenListener;
  yieldIfBusy: () => Promise<void>;
}

export interface PartWriter {
  /** The SHA-256 of each file written so far, in any part. */
  checksumsByPath: Map<string, string>;
  /** The size of the largest file that fits in an empty part. */
  maxFileSizeBytes: number;
  /** One-based. */
  getPartNumber: () => number;
  /** True if the current part can take `sizeBytes` more, or is still empty. */
  hasCapacity: (sizeBytes: number) => boolean;
  /** Computes those of the checksums of `bytes` that are not in `knownChecksums`. */
  addFile: (path: string, bytes: Uint8Array, knownChecksums?: Partial<Checksums>) => Promise<void>;
  endPart: () => Promise<void>;
  endLastPart: () => Promise<void>;
  /** Closes the file of a part that a failure has interrupted. */
  closeOutput: () => void;
}

/** Writes `<basePath>.zip`, or the independent archives `<basePath>_part1.zip` to `<basePath>_part<n>of<n>.zip`. */
export const createPartWriter = (
  { fileStorage, computeSha256 }: Services,
  { basePath, maxPartSizeBytes, onFileWritten, yieldIfBusy }: PartOptions,
): PartWriter => {
  const stagingPath = `${basePath}.tmp`;
  const checksumsByPath = new Map<string, string>();
  let partNumber = 1;
  let part: { output: FileWriter; archive: ArchiveWriter; sizeBytes: number } | null = null;

  const openPart = (): NonNullable<typeof part> => {
    const output = fileStorage.openFileWriter(stagingPath);
    return { output, archive: createArchiveWriter(output, yieldIfBusy), sizeBytes: ENTRY_OVERHEAD_BYTES };
  };

  const closeOutput = (): void => {
    const output = part?.output;
    part = null;
    output?.close();
  };

  const publishPart = async (nameSuffix: string): Promise<void> => {
    await part?.archive.finalizeArchive();
    closeOutput();
    partNumber += 1;
    const path = `${basePath}${nameSuffix}.zip`;
    await fileStorage.moveFile(stagingPath, path);
    await onFileWritten(path);
  };

  return {
    checksumsByPath,
    maxFileSizeBytes: maxPartSizeBytes - 2 * ENTRY_OVERHEAD_BYTES,
    getPartNumber: () => partNumber,
    hasCapacity: (sizeBytes) => part === null || part.sizeBytes + sizeBytes <= maxPartSizeBytes,
    addFile: async (path, bytes, knownChecksums = {}) => {
      const crc32 = knownChecksums.crc32 ?? (await computeCrc32(bytes));
      const sha256 = knownChecksums.sha256 ?? (await computeSha256(bytes));
      part ??= openPart();
      await part.archive.addFile(path, bytes, { crc32, sha256 });
      part.sizeBytes += bytes.length + ENTRY_OVERHEAD_BYTES;
      checksumsByPath.set(path, sha256);
    },
    endPart: () => publishPart(`_part${partNumber}`),
    endLastPart: () => publishPart(partNumber === 1 ? '' : `_part${partNumber}of${partNumber}`),
    closeOutput,
  };
};
