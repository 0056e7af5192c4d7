import { ensureString } from 'ensure-string';
import { Inflate, strFromU8, type UnzipFileInfo, unzipSync } from 'fflate';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import { createDataView } from '@/utils/createDataView';
import { createMalformedFileError, RouteRejectionError } from '../routeRejectionError';
import type { ReadContext, SourceFile } from '../sourceLayer';
import { hasSignature } from './hasSignature';

export const ZIP_SIGNATURE = 'PK\x03\x04';

const LOCAL_HEADER = { flagsOffset: 6, crcOffset: 14, nameLengthOffset: 26, extraLengthOffset: 28, sizeBytes: 30 };
const DESCRIPTOR_SIGNATURE = 'PK\x07\x08';
const ENCRYPTED_FLAG = 0x1;
const DESCRIPTOR_FLAG = 0x8;
const UTF8_NAME_FLAG = 0x800;
const STORED_METHOD = 0;
/** Deflate expands at most a thousandfold, and XML about twentyfold. */
const COMPRESSED_CHUNK_SIZE_BYTES = 4 * 1024;

const readCentralDirectory = (bytes: Uint8Array): Map<string, UnzipFileInfo> => {
  const entriesByName = new Map<string, UnzipFileInfo>();
  const collectEntry = (entry: UnzipFileInfo): boolean => {
    // A damaged entry count would otherwise repeat the last, empty entry billions of times.
    if (entry.name === '') throw new Error('Archive entry has no name');
    entriesByName.set(entry.name, entry);
    return false;
  };
  try {
    unzipSync(bytes, { filter: collectEntry });
  } catch {
    // The central directory is the last part of an archive.
    throw new RouteRejectionError({ rejectionReason: 'truncated_file' });
  }
  return entriesByName;
};

/** An entry that was written as a stream has its CRC-32 after its data, behind an optional signature. */
const findDescriptorCrcOffset = (bytes: Uint8Array, dataEndOffset: number): number =>
  dataEndOffset + (hasSignature(bytes, DESCRIPTOR_SIGNATURE, dataEndOffset) ? DESCRIPTOR_SIGNATURE.length : 0);

const inflateInChunks = async (data: Uint8Array, sizeBytes: number, context: ReadContext): Promise<Uint8Array> => {
  const output = new Uint8Array(sizeBytes);
  let outputOffset = 0;
  // `set` throws if the entry inflates past its declared size.
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let offset = 0; offset < data.length; offset += COMPRESSED_CHUNK_SIZE_BYTES) {
    await context.reportProgress(0);
    const endOffset = offset + COMPRESSED_CHUNK_SIZE_BYTES;
    try {
      inflater.push(data.subarray(offset, endOffset), endOffset >= data.length);
    } catch {
      throw createMalformedFileError();
    }
  }
  if (outputOffset !== sizeBytes) throw createMalformedFileError();
  return output;
};

/**
 * Lists the files of a ZIP archive, each of which inflates in chunks when it is read. `unzipSync` would block, and
 * fflate's streaming reader mistakes the headers of a nested archive for its own.
 */
export const listArchiveFiles = (bytes: Uint8Array, context: ReadContext): SourceFile[] => {
  const entriesByName = readCentralDirectory(bytes);
  const view = createDataView(bytes);
  const files: SourceFile[] = [];

  for (let offset = 0; files.length < entriesByName.size;) {
    // A data descriptor can follow the previous entry.
    while (offset < bytes.length && !hasSignature(bytes, ZIP_SIGNATURE, offset)) offset += 1;
    const flags = view.getUint16(offset + LOCAL_HEADER.flagsOffset, true);
    const nameOffset = offset + LOCAL_HEADER.sizeBytes;
    const extraOffset = nameOffset + view.getUint16(offset + LOCAL_HEADER.nameLengthOffset, true);
    const dataOffset = extraOffset + view.getUint16(offset + LOCAL_HEADER.extraLengthOffset, true);
    const nameBytes = bytes.subarray(nameOffset, extraOffset);
    const entry = entriesByName.get(strFromU8(nameBytes, !(flags & UTF8_NAME_FLAG)));
    if (!entry) throw createMalformedFileError();

    const data = bytes.subarray(dataOffset, dataOffset + entry.size);
    const crcOffset =
      flags & DESCRIPTOR_FLAG
        ? findDescriptorCrcOffset(bytes, dataOffset + entry.size)
        : offset + LOCAL_HEADER.crcOffset;
    const readBytes = async (): Promise<Uint8Array> => {
      if (flags & ENCRYPTED_FLAG) throw new RouteRejectionError({ rejectionReason: 'password_protected' });
      context.countInflatedBytes(entry.originalSize);
      const content =
        entry.compression === STORED_METHOD ? data : await inflateInChunks(data, entry.originalSize, context);
      if ((await computeCrc32(content)) !== view.getUint32(crcOffset, true)) throw createMalformedFileError();
      return content;
    };
    files.push({ fileName: ensureString(nameBytes), sizeBytes: entry.originalSize, readBytes });
    offset = dataOffset + entry.size;
  }
  // macOS adds a hidden twin of each file.
  return files.filter(({ fileName }) => !/(^|\/)\._/.test(fileName));
};
