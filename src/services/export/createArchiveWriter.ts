import { strToU8, Zip, type ZipInputFile } from 'fflate';
import type { Services } from '@/services/createServices';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import type { FileWriter } from '@/types/storage.types';

const STORE_METHOD = 0;

interface Checksums {
  crc32: number;
  sha256: string;
}

export interface ArchiveWriter {
  /** Computes the checksums of `bytes` unless `storedChecksums` is given. */
  addFile: (path: string, bytes: Uint8Array, storedChecksums?: Checksums) => Promise<void>;
  addText: (path: string, text: string) => Promise<void>;
  /** Writes `SHA256SUMS` and the central directory. */
  finalizeArchive: () => Promise<void>;
}

/** Streams uncompressed ZIP entries to `output`, retaining no entry's content. */
export const createArchiveWriter = ({ computeSha256 }: Services, output: FileWriter): ArchiveWriter => {
  const checksumLines: string[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.write(chunk);
  });

  // ZipPassThrough would compute the CRC-32 again, which is nearly the whole cost of an export.
  const writeEntry = (path: string, bytes: Uint8Array, crc32: number): void => {
    const entry: ZipInputFile = { filename: path, size: bytes.length, crc: crc32, compression: STORE_METHOD };
    zip.add(entry);
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
  };

  const addFile: ArchiveWriter['addFile'] = async (path, bytes, storedChecksums) => {
    const checksums = storedChecksums ?? { crc32: await computeCrc32(bytes), sha256: await computeSha256(bytes) };
    writeEntry(path, bytes, checksums.crc32);
    checksumLines.push(`${checksums.sha256}  ${path}\n`);
  };

  return {
    addFile,
    addText: (path, text) => addFile(path, strToU8(text)),
    finalizeArchive: async () => {
      const bytes = strToU8(checksumLines.join(''));
      writeEntry('SHA256SUMS', bytes, await computeCrc32(bytes));
      zip.end();
    },
  };
};
