import { IFD_ENTRY_BYTES, IFD_INLINE_VALUE_BYTES } from '@/utils/exifTags';

const FIELD_TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 } as const;

/** A typed TIFF value. Every number is big-endian. */
export interface TiffValue {
  fieldType: number;
  count: number;
  bytes: number[];
}

/** An image file directory: values by tag number. A null value omits its tag. */
export type TiffDirectory = Record<number, TiffValue | null>;

export type Rational = [numerator: number, denominator: number];

export const encodeUint16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];

export const encodeUint32 = (value: number): number[] => [...encodeUint16(value >>> 16), ...encodeUint16(value)];

export const encodeUtf8 = (text: string): number[] => [...new TextEncoder().encode(text)];

export const createByteValue = (bytes: number[]): TiffValue => ({
  fieldType: FIELD_TYPES.byte,
  count: bytes.length,
  bytes,
});

export const createUndefinedValue = (bytes: number[]): TiffValue => ({
  ...createByteValue(bytes),
  fieldType: FIELD_TYPES.undefined,
});

export const createTextValue = (text: string): TiffValue => ({
  ...createByteValue([...encodeUtf8(text), 0]),
  fieldType: FIELD_TYPES.ascii,
});

export const createShortValue = (value: number): TiffValue => ({
  fieldType: FIELD_TYPES.short,
  count: 1,
  bytes: encodeUint16(value),
});

export const createLongValue = (value: number): TiffValue => ({
  fieldType: FIELD_TYPES.long,
  count: 1,
  bytes: encodeUint32(value),
});

export const createRationalValue = (...rationals: Rational[]): TiffValue => ({
  fieldType: FIELD_TYPES.rational,
  count: rationals.length,
  bytes: rationals.flat().flatMap(encodeUint32),
});

/** Encodes `directory`, then its out-of-line values, for placement at `offset` bytes from the TIFF header. */
export const encodeDirectory = (directory: TiffDirectory, offset: number): number[] => {
  // Integer keys enumerate in ascending order, which TIFF requires of tags.
  const entries = Object.entries(directory).flatMap(([tag, value]) => (value ? [{ tag: Number(tag), ...value }] : []));
  const dataOffset = offset + 2 + entries.length * IFD_ENTRY_BYTES + 4;
  const entryBytes: number[] = [];
  const dataBytes: number[] = [];

  for (const { tag, fieldType, count, bytes } of entries) {
    entryBytes.push(...encodeUint16(tag), ...encodeUint16(fieldType), ...encodeUint32(count));
    if (bytes.length <= IFD_INLINE_VALUE_BYTES) {
      entryBytes.push(...[...bytes, 0, 0, 0, 0].slice(0, IFD_INLINE_VALUE_BYTES));
    } else {
      entryBytes.push(...encodeUint32(dataOffset + dataBytes.length));
      dataBytes.push(...bytes);
      // Values start on even offsets.
      if (bytes.length % 2 === 1) dataBytes.push(0);
    }
  }

  const nextDirectoryOffset = 0;
  return [...encodeUint16(entries.length), ...entryBytes, ...encodeUint32(nextDirectoryOffset), ...dataBytes];
};
