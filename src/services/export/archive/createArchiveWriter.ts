import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import type { FileWriter } from '@/types/storage.types';
import { yieldToEventLoop } from '@/utils/scheduling';
import { getZipTime } from './getZipTime';

const STORE_METHOD = 0;

export interface Checksums {
  crc32: number;
  sha256: string;
}

export interface ArchiveWriter {
  addFile: (path: string, bytes: Uint8Array, checksums: Checksums) => void;
  /** Writes `SHA256SUMS` and the central directory. */
  finalizeArchive: () => Promise<void>;
}

/** Streams the uncompressed entries of one ZIP file to `output`, retaining no entry's content. */
export const createArchiveWriter = (output: FileWriter): ArchiveWriter => {
  const mtime = getZipTime();
  const checksumLines: string[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.write(chunk);
  });

  // ZipPassThrough would compute the CRC-32 again, which is nearly the whole cost of an export.
  const writeEntry = (path: string, bytes: Uint8Array, crc32: number): void => {
    const entry: ZipInputFile = { filename: path, mtime, size: bytes.length, crc: crc32, compression: STORE_METHOD };
    zip.add(entry);
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
  };

  return {
    addFile: (path, bytes, { crc32, sha256 }) => {
      writeEntry(path, bytes, crc32);
      checksumLines.push(`${sha256}  ${path}\n`);
    },
    finalizeArchive: async () => {
      const bytes = strToU8(checksumLines.join(''));
      writeEntry('SHA256SUMS', bytes, await computeCrc32(bytes));
      // fflate builds the whole central directory in one call.
      await yieldToEventLoop();
      zip.end();
    },
  };
};
