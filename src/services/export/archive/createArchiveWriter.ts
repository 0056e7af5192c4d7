import { computeCrc32 } from '@/services/storage/computeCrc32';
import type { FileWriter } from '@/types/storage.types';
import { mapInBatches } from '@/utils/mapInBatches';
import { concatenateBlocks, encodeText } from '../formats/encodeText';
import { writeInChunks } from './writeInChunks';
import {
  encodeCentralHeader,
  encodeDosTime,
  encodeEndRecords,
  encodeLocalHeader,
  getZipTime,
  type ZipEntry,
} from './zipRecords';

export interface Checksums {
  crc32: number;
  sha256: string;
}

export interface ArchiveWriter {
  addFile: (path: string, bytes: Uint8Array, checksums: Checksums) => Promise<void>;
  /** Writes `SHA256SUMS` and the central directory. */
  finalizeArchive: () => Promise<void>;
}

/** Streams the uncompressed entries of one ZIP file to `output`, retaining no entry's content. */
export const createArchiveWriter = (output: FileWriter, yieldIfBusy: () => Promise<void>): ArchiveWriter => {
  const dosTime = encodeDosTime(getZipTime());
  const entries: ZipEntry[] = [];
  const checksumLines: string[] = [];
  let offset = 0;

  const writeEntry = (path: string, bytes: Uint8Array, crc32: number): Promise<void> => {
    const entry = { path, sizeBytes: bytes.length, crc32, dosTime, offset };
    const header = encodeLocalHeader(entry);
    entries.push(entry);
    offset += header.length + bytes.length;
    output.write(header);
    return writeInChunks(output, bytes, yieldIfBusy);
  };

  return {
    addFile: (path, bytes, { crc32, sha256 }) => {
      checksumLines.push(`${sha256}  ${path}\n`);
      return writeEntry(path, bytes, crc32);
    },
    finalizeArchive: async () => {
      const checksums = await encodeText(checksumLines, yieldIfBusy);
      await writeEntry('SHA256SUMS', checksums, await computeCrc32(checksums));
      const headers = await mapInBatches(entries, (batch) => batch.map(encodeCentralHeader), yieldIfBusy);
      const directory = await concatenateBlocks(headers, yieldIfBusy);
      await writeInChunks(output, directory, yieldIfBusy);
      output.write(encodeEndRecords(entries.length, offset, directory.length));
    },
  };
};
