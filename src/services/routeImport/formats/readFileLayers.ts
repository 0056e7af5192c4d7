import { createStageReporter } from '@/utils/createProgressReporter';
import { RouteRejectionError } from '../routeRejectionError';
import { getBaseName, type ReadContext, type SourceFile, type SourceLayer } from '../sourceLayer';
import { readCsvLayer } from './csv/readCsvLayer';
import { decodeText } from './decodeText';
import { readGeoPackageLayers, SQLITE_SIGNATURE } from './geoPackage/readGeoPackageLayers';
import { hasSignature } from './hasSignature';
import { readJsonLayer } from './json/readJsonLayer';
import { listArchiveFiles, ZIP_SIGNATURE } from './listArchiveFiles';
import { createMissingPartError, readShapefileLayer } from './shapefile/readShapefileLayer';
import { COMPOUND_FILE_SIGNATURE } from './workbook/readExcelSheets';
import { isWorkbookArchive, readWorkbookLayers } from './workbook/readWorkbookLayers';
import { readXmlLayer } from './xml/readXmlLayer';

const FORMAT_PREFIX_LENGTH = 1024;
const BINARY_CONTENT_PATTERN = /^%PDF|[\x01-\x08]|(\0[^\0]){4}/;
const SHAPEFILE_COMPANION_PATTERN = /\.(dbf|shx|prj|cpg|sbn|sbx|qix|qpj|qmd|shp\.xml)$/i;
const GEOGRAPHIC_ENTRY_PATTERN = /\.(shp|gpkg|kmz|gpx|(geo)?json)$/i;
const TABLE_ENTRY_PATTERN = /\.([ct]sv|txt|xls[xmb]?|ods)$/i;

const readTextLayer = (name: string, text: string, context: ReadContext): Promise<SourceLayer> => {
  const prefix = text.trimStart().slice(0, FORMAT_PREFIX_LENGTH);
  if (prefix === '') throw new RouteRejectionError({ rejectionReason: 'empty_file' });
  if (BINARY_CONTENT_PATTERN.test(prefix)) throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });
  if (prefix.startsWith('<')) return readXmlLayer(name, [text], context);
  if (/^(\[\s*)?\{/.test(prefix)) return readJsonLayer(name, text, context);
  return readCsvLayer(name, text, context.reportProgress);
};

/** Reads a workbook, a KMZ, or a delivery of data files. A delivery inside another archive is not opened. */
const readArchive = async (
  name: string,
  bytes: Uint8Array,
  context: ReadContext,
  isNested: boolean,
): Promise<SourceLayer[]> => {
  const entries = listArchiveFiles(bytes, context);
  if (isWorkbookArchive(entries)) return readWorkbookLayers(bytes, entries, context);

  const kmlDocuments: string[] = [];
  for (const { fileName, readBytes } of entries) {
    if (/\.kml$/i.test(fileName)) kmlDocuments.push(await decodeText(await readBytes(), context.reportProgress));
  }
  const kmlLayers = kmlDocuments.length > 0 ? [await readXmlLayer(name, kmlDocuments, context)] : [];
  const layers = isNested ? kmlLayers : [...kmlLayers, ...(await readFileLayers(entries, context, true))];
  if (layers.length === 0) throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });
  return layers;
};

const readStandaloneFile = async (file: SourceFile, context: ReadContext, isEntry: boolean): Promise<SourceLayer[]> => {
  const name = getBaseName(file.fileName);
  const bytes = await file.readBytes();
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readArchive(name, bytes, context, isEntry);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return readWorkbookLayers(bytes, [], context);
  if (hasSignature(bytes, SQLITE_SIGNATURE)) return readGeoPackageLayers(bytes, context);
  return [await readTextLayer(name, await decodeText(bytes, context.reportProgress), context)];
};

/** The tables of an archive come after its geographic files, and have no shapes. */
const listDataEntries = (entries: SourceFile[], { content }: ReadContext): SourceFile[] =>
  (content === 'shapes' ? [GEOGRAPHIC_ENTRY_PATTERN] : [GEOGRAPHIC_ENTRY_PATTERN, TABLE_ENTRY_PATTERN]).flatMap(
    (pattern) => entries.filter(({ fileName }) => pattern.test(fileName)),
  );

/** A README is not data, and a delivery can have a table of a million fibres beside its point layers. */
const isIgnorableError = (error: unknown, { fileName }: SourceFile, layers: SourceLayer[]): boolean => {
  if (!(error instanceof RouteRejectionError)) return false;
  if (['unrecognized_format', 'empty_file'].includes(error.rejection.rejectionReason)) return true;
  return TABLE_ENTRY_PATTERN.test(fileName) && layers.some(({ headerCells, rows }) => !headerCells && rows.length > 0);
};

/**
 * Reads files that were picked together, or the entries of an archive. The parts of a shapefile are found by name, and
 * any other file is recognized by its content.
 */
export const readFileLayers = async (
  files: SourceFile[],
  context: ReadContext,
  areEntries = false,
): Promise<SourceLayer[]> => {
  const dataFiles = areEntries
    ? listDataEntries(files, context)
    : files.filter(({ fileName }) => !SHAPEFILE_COMPANION_PATTERN.test(fileName));
  const companionFile = files.find(({ fileName }) => SHAPEFILE_COMPANION_PATTERN.test(fileName));
  if (companionFile && dataFiles.length === 0) throw createMissingPartError(companionFile, 'shp');

  const layers: SourceLayer[] = [];
  for (const [index, file] of dataFiles.entries()) {
    const reportProgress = createStageReporter(context.reportProgress, index, dataFiles.length);
    const fileContext = { ...context, reportProgress };
    try {
      if (/\.shp$/i.test(file.fileName)) layers.push(await readShapefileLayer(file, files, fileContext));
      else layers.push(...(await readStandaloneFile(file, fileContext, areEntries)));
    } catch (error) {
      if (files.length === 1 || !isIgnorableError(error, file, layers)) throw error;
    }
  }
  return layers;
};
