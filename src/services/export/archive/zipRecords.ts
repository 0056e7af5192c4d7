// The records of an uncompressed ZIP file, as in section 4.3 of PKWARE's APPNOTE. fflate builds the central directory
// in one call, which blocks the thread for as long as the archive has entries.
import { clamp } from 'date-fns/clamp';
import { strToU8 } from 'fflate';

const ZIP_TIME_RANGE = { start: new Date(1980, 0, 2), end: new Date(2099, 11, 30) };
// A field that has its maximum refers to its ZIP64 counterpart.
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const ZIP_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_FLAG = 0x800;
const STORE_METHOD = 0;

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  crc32: number;
  dosTime: number;
  /** Of its local header, from the start of the archive. */
  offset: number;
}

/** Returns the current time, or the nearest one that a ZIP entry can have. A phone's clock can be reset to 1970. */
export const getZipTime = (): Date => clamp(Date.now(), ZIP_TIME_RANGE);

export const encodeDosTime = (time: Date): number =>
  ((time.getFullYear() - 1980) << 25) |
  ((time.getMonth() + 1) << 21) |
  (time.getDate() << 16) |
  (time.getHours() << 11) |
  (time.getMinutes() << 5) |
  (time.getSeconds() >> 1);

const encodeUint16 = (value: number): number[] => [value & 0xff, (value >>> 8) & 0xff];

const encodeUint32 = (value: number): number[] => encodeUint16(value).concat(encodeUint16(value >>> 16));

const encodeUint64 = (value: number): number[] => encodeUint32(value).concat(encodeUint32(Math.floor(value / 2 ** 32)));

const joinFields = (fields: number[][]): Uint8Array => new Uint8Array(([] as number[]).concat(...fields));

const encodeSharedFields = (entry: ZipEntry, pathBytes: number[], extraField: number[]): number[][] => [
  encodeUint16(entry.offset < MAX_UINT32 ? ZIP_VERSION : ZIP64_VERSION),
  encodeUint16(UTF8_FLAG),
  encodeUint16(STORE_METHOD),
  encodeUint32(entry.dosTime),
  encodeUint32(entry.crc32),
  encodeUint32(entry.sizeBytes), // Compressed
  encodeUint32(entry.sizeBytes),
  encodeUint16(pathBytes.length),
  encodeUint16(extraField.length),
];

export const encodeLocalHeader = (entry: ZipEntry): Uint8Array => {
  const pathBytes = Array.from(strToU8(entry.path));
  return joinFields([encodeUint32(0x04034b50), ...encodeSharedFields(entry, pathBytes, []), pathBytes]);
};

export const encodeCentralHeader = (entry: ZipEntry): Uint8Array => {
  const pathBytes = Array.from(strToU8(entry.path));
  const zip64Field =
    entry.offset < MAX_UINT32 ? [] : [...encodeUint16(1), ...encodeUint16(8), ...encodeUint64(entry.offset)];
  return joinFields([
    encodeUint32(0x02014b50),
    encodeUint16(ZIP64_VERSION), // Made by
    ...encodeSharedFields(entry, pathBytes, zip64Field),
    encodeUint16(0), // Comment length
    encodeUint16(0), // Disk number
    encodeUint16(0), // Internal attributes
    encodeUint32(0), // External attributes
    encodeUint32(Math.min(entry.offset, MAX_UINT32)),
    pathBytes,
    zip64Field,
  ]);
};

/** The records that follow the central directory. */
export const encodeEndRecords = (entryCount: number, directoryOffset: number, directoryBytes: number): Uint8Array => {
  const zip64Fields = [
    encodeUint32(0x06064b50),
    encodeUint64(44), // Size of the rest of this record
    encodeUint16(ZIP64_VERSION), // Made by
    encodeUint16(ZIP64_VERSION),
    encodeUint64(0), // Two disk numbers
    encodeUint64(entryCount), // On this disk
    encodeUint64(entryCount),
    encodeUint64(directoryBytes),
    encodeUint64(directoryOffset),
    encodeUint32(0x07064b50), // The locator of that record
    encodeUint32(0), // Disk number
    encodeUint64(directoryOffset + directoryBytes),
    encodeUint32(1), // Disk count
  ];
  return joinFields([
    ...(entryCount < MAX_UINT16 && directoryOffset < MAX_UINT32 ? [] : zip64Fields),
    encodeUint32(0x06054b50),
    encodeUint32(0), // Two disk numbers
    encodeUint16(Math.min(entryCount, MAX_UINT16)), // On this disk
    encodeUint16(Math.min(entryCount, MAX_UINT16)),
    encodeUint32(directoryBytes),
    encodeUint32(Math.min(directoryOffset, MAX_UINT32)),
    encodeUint16(0), // Comment length
  ]);
};
