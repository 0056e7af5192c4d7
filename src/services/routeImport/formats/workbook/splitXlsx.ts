import { ensureString } from 'ensure-string';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { concatenateBytes } from '@/utils/concatenateBytes';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import { createMalformedFileError } from '../../routeRejectionError';
import type { SourceFile } from '../../sourceLayer';
import { decodeText } from '../decodeText';

/** A workbook that has every sheet of the original, and some of its rows or of its merged ranges. */
interface WorkbookSlice {
  bytes: Uint8Array;
  /** The original number of each row, by its index in the slice. */
  rowNumbers: number[];
}

interface RowElement {
  sheetPath: string;
  rowNumber: number;
  xml: string;
}

interface XlsxPackage {
  /** The entries that every slice repeats, by path. Each sheet is empty. */
  commonEntries: Record<string, Uint8Array>;
  sharedStringsPath: string;
  sharedStringElements: string[];
}

const MIN_SLICE_LENGTH = 32 * 1024;
/** A slice has at least this many characters of rows for each byte that it repeats. */
const MIN_ROWS_TO_COMMON_RATIO = 4;
const ELEMENT_BATCH_LENGTH = 200;

const SHEET_PATH_PATTERN = /^xl\/(work|chart|dialog|macro)sheets\/[^/]+\.xml$/;
const SHARED_STRINGS_PATH_PATTERN = /^xl\/sharedStrings\d*\.xml$/i;
const COMMON_PATH_PATTERN = /^(\[Content_Types\]\.xml|(xl\/)?_rels\/.*\.rels|xl\/(workbook|styles)\d*\.xml)$/i;
const OTHER_SHEET_TYPE_PATTERN = /(Type=["'])[^"']*(?:chart|dialog|Macro)sheet(?=["'])/g;
const WORKSHEET_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';

const CELL_VALUE_PATTERN = /[<:](?:v|is)[\s>]/;
const MERGE_BATCH_PATTERN = /(?:<(?:\w+:)?mergeCell\s[^<>]*>\s*(?:<\/(?:\w+:)?mergeCell>\s*)?){1,500}/g;
const ROW_NUMBER_PATTERN = /^[^>]*\sr=["'](\d+)/;
/** Each matches up to a number, and captures the text before it. */
const ROW_REFERENCE_PATTERN = /(\sr=["'][A-Za-z]*)\d+(?=[^<>]*>)/g;
const SHARED_STRING_INDEX_PATTERN =
  /(\st=["']s["'][^<>]*>(?:\s*<\/?(?:\w+:)?f\b[^<]*)*\s*<(?:\w+:)?v\b[^>]*>\s*)(\d+)/g;

export const isXlsxSheet = ({ fileName }: SourceFile): boolean => SHEET_PATH_PATTERN.test(fileName);

/** Returns the markup of each `childName` element. Its parent has no other kind of child. */
const listElements = async (
  xml: string,
  { parentName, childName }: { parentName: string; childName: string },
  reportProgress: ProgressReporter,
): Promise<string[]> => {
  const boundaryPattern = new RegExp(`<(?:\\w+:)?${childName}[\\s/>]|</(?:\\w+:)?${parentName}\\s*>`, 'g');
  const elements: string[] = [];
  let startIndex: number | null = null;
  for (const { index } of xml.matchAll(boundaryPattern)) {
    if (startIndex !== null) elements.push(xml.slice(startIndex, index));
    if (elements.length % ELEMENT_BATCH_LENGTH === 0) await reportProgress(0);
    startIndex = xml[index + 1] === '/' ? null : index;
  }
  if (startIndex !== null) throw createMalformedFileError();
  return elements;
};

/** Leaves out the rows that are only formatted, which can run to the end of a sheet. */
const listFilledRows = async (
  sheetPath: string,
  sheetXml: string,
  reportProgress: ProgressReporter,
): Promise<RowElement[]> => {
  const rows: RowElement[] = [];
  let rowNumber = 0;
  const elements = await listElements(sheetXml, { parentName: 'sheetData', childName: 'row' }, reportProgress);
  await forEachInBatches(
    elements,
    () => reportProgress(0),
    (xml) => {
      rowNumber = Number(ROW_NUMBER_PATTERN.exec(xml)?.[1] ?? rowNumber + 1);
      if (CELL_VALUE_PATTERN.test(xml)) rows.push({ sheetPath, rowNumber, xml });
    },
  );
  return rows;
};

/** The library rejects a workbook that has a chart sheet, so each one is declared as a worksheet. */
const readCommonEntry = async ({ fileName, readBytes }: SourceFile): Promise<Uint8Array> => {
  const bytes = await readBytes();
  if (!fileName.endsWith('.rels')) return bytes;
  return strToU8(ensureString(bytes).replace(OTHER_SHEET_TYPE_PATTERN, `$1${WORKSHEET_TYPE}`));
};

const openPackage = async (entries: SourceFile[], reportProgress: ProgressReporter): Promise<XlsxPackage> => {
  const commonEntries: XlsxPackage['commonEntries'] = {};
  for (const entry of entries) {
    if (isXlsxSheet(entry)) commonEntries[entry.fileName] = strToU8('<worksheet/>');
    else if (COMMON_PATH_PATTERN.test(entry.fileName)) commonEntries[entry.fileName] = await readCommonEntry(entry);
  }
  const stringsEntry = entries.find(({ fileName }) => SHARED_STRINGS_PATH_PATTERN.test(fileName));
  const stringsXml = stringsEntry ? await decodeText(await stringsEntry.readBytes(), reportProgress) : '';
  return {
    commonEntries,
    sharedStringsPath: stringsEntry?.fileName ?? 'xl/sharedStrings.xml',
    sharedStringElements: await listElements(stringsXml, { parentName: 'sst', childName: 'si' }, reportProgress),
  };
};

/** Writes a ZIP without compression or checksums: the original entries have been verified. */
const storeEntries = (entries: Record<string, Uint8Array>): Uint8Array => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [filename, bytes] of Object.entries(entries)) {
    const file: ZipInputFile = { filename, size: bytes.length, crc: 0, compression: 0 };
    zip.add(file);
    file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
  }
  zip.end();
  return concatenateBytes(chunks);
};

/** Renumbers the rows and their shared strings, since the library allocates every row and string before them. */
const buildSlice = (xlsxPackage: XlsxPackage, rows: RowElement[]): WorkbookSlice => {
  const { commonEntries, sharedStringsPath, sharedStringElements } = xlsxPackage;
  const sliceIndexes = new Map<string, number>();
  const renumberSharedString = (_match: string, prefix: string, originalIndex: string): string => {
    const element = sharedStringElements[Number(originalIndex)];
    if (element === undefined) throw createMalformedFileError();
    const sliceIndex = sliceIndexes.get(element) ?? sliceIndexes.size;
    sliceIndexes.set(element, sliceIndex);
    return `${prefix}${sliceIndex}`;
  };

  const rowsXmlByPath = new Map<string, string>();
  for (const [index, { sheetPath, xml }] of rows.entries()) {
    const rowXml = xml
      .replace(ROW_REFERENCE_PATTERN, `$01${index + 1}`)
      .replace(SHARED_STRING_INDEX_PATTERN, renumberSharedString);
    rowsXmlByPath.set(sheetPath, (rowsXmlByPath.get(sheetPath) ?? '') + rowXml);
  }

  const entries = { ...commonEntries, [sharedStringsPath]: strToU8(`<sst>${[...sliceIndexes.keys()].join('')}</sst>`) };
  for (const [path, rowsXml] of rowsXmlByPath) {
    entries[path] = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  }
  return { bytes: storeEntries(entries), rowNumbers: rows.map(({ rowNumber }) => rowNumber) };
};

/**
 * Passes an XLSX workbook to `readSlice` as a series of small workbooks. The library parses a workbook in one
 * synchronous call, and its row stream has no number formats.
 */
export const splitXlsx = async (
  entries: SourceFile[],
  reportProgress: ProgressReporter,
  readSlice: (slice: WorkbookSlice) => Promise<void>,
): Promise<void> => {
  const xlsxPackage = await openPackage(entries, reportProgress);
  const commonSizeBytes = Object.values(xlsxPackage.commonEntries).reduce((total, { length }) => total + length, 0);
  const minSliceLength = Math.max(MIN_SLICE_LENGTH, MIN_ROWS_TO_COMMON_RATIO * commonSizeBytes);
  const rowsBySheet: RowElement[][] = [];
  for (const { fileName, readBytes } of entries.filter(isXlsxSheet)) {
    const sheetXml = await decodeText(await readBytes(), reportProgress);
    rowsBySheet.push(await listFilledRows(fileName, sheetXml, reportProgress));
    for (const [mergesXml] of sheetXml.slice(sheetXml.lastIndexOf('sheetData')).matchAll(MERGE_BATCH_PATTERN)) {
      await reportProgress(0);
      const sheetBytes = strToU8(`<worksheet><mergeCells>${mergesXml}</mergeCells></worksheet>`);
      await readSlice({
        bytes: storeEntries({ ...xlsxPackage.commonEntries, [fileName]: sheetBytes }),
        rowNumbers: [],
      });
    }
  }

  const rows = rowsBySheet.flat();
  let startIndex = 0;
  let sliceLength = 0;
  for (const [index, { xml }] of rows.entries()) {
    sliceLength += xml.length;
    if (sliceLength < minSliceLength && index < rows.length - 1) continue;
    await reportProgress(startIndex / rows.length);
    await readSlice(buildSlice(xlsxPackage, rows.slice(startIndex, index + 1)));
    startIndex = index + 1;
    sliceLength = 0;
  }
};
