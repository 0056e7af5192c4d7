import { ensureString } from 'ensure-string';
import { createDataView } from '@/utils/createDataView';
import { forEachInBatches } from '@/utils/mapInBatches';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';
import { getBaseName, type ReadContext, type SourceFile, type SourceLayer } from '../../sourceLayer';
import { createFeatureLayerBuilder } from '../createFeatureLayerBuilder';
import { openDbfTable } from './openDbfTable';
import { isLineOrPolygonFile, listRecordOffsets, readRecordGeometry } from './shpRecords';

export const createMissingPartError = ({ fileName }: SourceFile, extension: string): RouteRejectionError =>
  new RouteRejectionError({
    rejectionReason: 'missing_shapefile_part',
    fileName: `${getBaseName(fileName)}.${extension}`,
  });

/** Reads `shpFile` with the parts of the same name among `files`. */
export const readShapefileLayer = async (
  shpFile: SourceFile,
  files: SourceFile[],
  context: ReadContext,
): Promise<SourceLayer> => {
  const readPart = async (extension: string): Promise<Uint8Array | undefined> => {
    const partName = shpFile.fileName.toLowerCase().replace(/shp$/, extension);
    return files.find(({ fileName }) => fileName.toLowerCase() === partName)?.readBytes();
  };
  const name = getBaseName(shpFile.fileName);
  const builder = createFeatureLayerBuilder(context);
  const view = createDataView(await shpFile.readBytes());
  const indexBytes = await readPart('shx');
  const recordOffsets = listRecordOffsets(view, indexBytes ? createDataView(indexBytes) : null);
  if (isLineOrPolygonFile(view) !== builder.readsShapes) {
    if (isLineOrPolygonFile(view)) builder.countShapes(recordOffsets.length);
    return builder.buildLayer(name, null);
  }

  const dbfBytes = await readPart('dbf');
  if (!dbfBytes) throw createMissingPartError(shpFile, 'dbf');
  const table = openDbfTable(dbfBytes, ensureString((await readPart('cpg')) ?? ''));
  if (table.recordCount !== recordOffsets.length) throw createMalformedFileError();

  await forEachInBatches(recordOffsets, context.reportProgress, (offset, index) => {
    const properties = table.readRecord(index);
    if (properties) builder.addFeature(properties, readRecordGeometry(view, offset));
  });
  const wkt = ensureString((await readPart('prj')) ?? '').trim();
  return builder.buildLayer(name, wkt ? { wkt } : null);
};
