import { createStageReporter } from '@/utils/createProgressReporter';
import { RouteRejectionError } from '../../routeRejectionError';
import type { ReadContext, SourceFile, SourceLayer } from '../../sourceLayer';
import { buildTableLayer } from '../../table/buildTableLayer';
import { decodeText } from '../decodeText';
import { readBinarySheets, readXlsxSheets } from './readExcelSheets';
import { readOdsSheets } from './readOdsSheets';
import { fillMergedCells, type SheetRows } from './sheetRows';
import { isXlsxSheet } from './splitXlsx';

/** True for the entries of an Excel, OpenDocument or Numbers file. */
export const isWorkbookArchive = (entries: SourceFile[]): boolean =>
  entries.some(({ fileName }) => /^(xl\/|META-INF\/manifest\.xml$|Index\/Document\.iwa$)/.test(fileName));

const readSheets = async (bytes: Uint8Array, entries: SourceFile[], context: ReadContext): Promise<SheetRows[]> => {
  const findEntry = (name: string): SourceFile | undefined => entries.find(({ fileName }) => fileName === name);
  const readText = async (name: string): Promise<string> =>
    decodeText((await findEntry(name)?.readBytes()) ?? new Uint8Array(), context.reportProgress);
  if (findEntry('Index/Document.iwa')) throw new RouteRejectionError({ rejectionReason: 'unsupported_workbook' });

  const odsManifest = await readText('META-INF/manifest.xml');
  if (odsManifest.includes('encryption-data')) throw new RouteRejectionError({ rejectionReason: 'password_protected' });
  if (odsManifest) return readOdsSheets(await readText('content.xml'), context.reportProgress);
  if (entries.some(isXlsxSheet)) return readXlsxSheets(entries, context.reportProgress);

  context.countInflatedBytes(entries.reduce((total, { sizeBytes }) => total + sizeBytes, 0));
  // The library stops inflating at an entry's declared size unless that is 0, so those entries are verified here.
  for (const entry of entries.filter(({ sizeBytes }) => sizeBytes === 0)) await entry.readBytes();
  return readBinarySheets(bytes, context.reportProgress);
};

/** Reads each sheet as a table. `entries` are the files of a zipped workbook, and are empty for XLS. */
export const readWorkbookLayers = async (
  bytes: Uint8Array,
  entries: SourceFile[],
  context: ReadContext,
): Promise<SourceLayer[]> => {
  const reportProgress = createStageReporter(context.reportProgress, 0, 2);
  const layers: SourceLayer[] = [];
  for (const sheet of await readSheets(bytes, entries, { ...context, reportProgress })) {
    const rows = await fillMergedCells(sheet, () => reportProgress(1));
    layers.push(await buildTableLayer(sheet.name, rows, createStageReporter(context.reportProgress, 1, 2)));
  }
  return layers;
};
