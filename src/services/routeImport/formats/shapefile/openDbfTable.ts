import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';
import { createDataView } from '@/utils/createDataView';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';
import type { FeatureProperty } from '../createFeatureLayerBuilder';

interface DbfTable {
  recordCount: number;
  /** Returns null for a record that is marked as deleted. */
  readRecord: (index: number) => FeatureProperty[] | null;
}

interface DbfField {
  name: string;
  type: string;
  offset: number;
  sizeBytes: number;
}

type TextReader = (bytes: Uint8Array) => string;

const HEADER = { recordCountOffset: 4, headerSizeOffset: 8, recordSizeOffset: 10, sizeBytes: 32 };
const FIELD_DESCRIPTOR = { typeOffset: 11, fieldSizeOffset: 16, sizeBytes: 32 };
const FIELD_LIST_TERMINATOR = 0x0d;
const DELETED_MARKER = 0x2a;

/** A `.cpg` file holds a label such as `UTF-8`, `1252`, `ANSI 1252` or `88591`. */
const createTextReader = (codePage: string): TextReader => {
  const label = codePage
    .trim()
    .replace(/^(?:ANSI )?(125\d)$/i, 'windows-$1')
    .replace(/^(?:ISO )?8859-?/i, 'iso-8859-');
  const encoding = normalizeEncoding(label);
  if (!encoding || !/^(utf-8|windows|iso-8859)/.test(encoding)) return (bytes) => ensureString(bytes);
  const decoder = new TextDecoder(encoding);
  return (bytes) => decoder.decode(bytes);
};

const readFields = (header: Uint8Array, readText: TextReader): DbfField[] => {
  const view = createDataView(header);
  const fields: DbfField[] = [];
  // A record starts with its deletion marker.
  let fieldOffset = 1;
  for (let offset = HEADER.sizeBytes; offset < header.length - 1; offset += FIELD_DESCRIPTOR.sizeBytes) {
    if (header[offset] === FIELD_LIST_TERMINATOR) break;
    const typeOffset = offset + FIELD_DESCRIPTOR.typeOffset;
    const [name = ''] = readText(header.subarray(offset, typeOffset)).split('\0');
    const sizeBytes = view.getUint8(offset + FIELD_DESCRIPTOR.fieldSizeOffset);
    fields.push({
      name: name.trim(),
      type: String.fromCharCode(view.getUint8(typeOffset)),
      offset: fieldOffset,
      sizeBytes,
    });
    fieldOffset += sizeBytes;
  }
  return fields;
};

/** A missing number is asterisks, a missing date is zeros, and a missing boolean is `?`. */
const formatFieldValue = (text: string, type: string): string => {
  switch (type) {
    case 'N':
    case 'F':
      if (text.includes('*')) return '';
      // An integer stays text, since it can have more digits than a double.
      return text.includes('.') ? String(Number(Number(text).toPrecision(15))) : text;
    case 'D':
      return text === '00000000' ? '' : text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    case 'L':
      return /[TYFN]/i.test(text) ? String(/[TY]/i.test(text)) : '';
    default:
      return text;
  }
};

/** Opens the dBASE attribute table of a shapefile. `codePage` is the content of its `.cpg` file, or empty. */
export const openDbfTable = (bytes: Uint8Array, codePage: string): DbfTable => {
  const view = createDataView(bytes);
  const recordCount = view.getUint32(HEADER.recordCountOffset, true);
  const headerSizeBytes = view.getUint16(HEADER.headerSizeOffset, true);
  const recordSizeBytes = view.getUint16(HEADER.recordSizeOffset, true);
  if (headerSizeBytes + recordCount * recordSizeBytes > bytes.length) {
    throw new RouteRejectionError({ rejectionReason: 'truncated_file' });
  }
  const readText = createTextReader(codePage);
  const fields = readFields(bytes.subarray(0, headerSizeBytes), readText);
  if (fields.some(({ offset, sizeBytes }) => offset + sizeBytes > recordSizeBytes)) throw createMalformedFileError();

  return {
    recordCount,
    readRecord: (index) => {
      const recordOffset = headerSizeBytes + index * recordSizeBytes;
      if (bytes[recordOffset] === DELETED_MARKER) return null;
      const record = bytes.subarray(recordOffset, recordOffset + recordSizeBytes);
      const recordText = readText(record);
      // A non-ASCII record is decoded again by field: offsets count bytes, and one field can end inside a character.
      const isAscii = !/[\u0080-\uffff]/.test(recordText);
      return fields.map(({ name, type, offset, sizeBytes }) => {
        const endOffset = offset + sizeBytes;
        const text = isAscii ? recordText.slice(offset, endOffset) : readText(record.subarray(offset, endOffset));
        return { name, text: formatFieldValue(text.replaceAll('\0', '').trim(), type) };
      });
    },
  };
};
