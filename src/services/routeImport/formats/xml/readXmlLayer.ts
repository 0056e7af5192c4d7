import { WGS_84_CRS } from '@/services/projection/normalizeCrsName';
import { createStageReporter } from '@/utils/createProgressReporter';
import { RouteRejectionError } from '../../routeRejectionError';
import type { ReadContext, SourceLayer } from '../../sourceLayer';
import { createFeatureLayerBuilder } from '../createFeatureLayerBuilder';
import { createGpxHandler } from './createGpxHandler';
import { createKmlHandler } from './createKmlHandler';
import { streamXml, type XmlHandler } from './streamXml';

const KML_ROOT_NAMES = ['kml', 'Document', 'Folder', 'Placemark'];

/** Merges GPX or KML documents into one layer. GDAL writes a KMZ as one document for each of its own layers. */
export const readXmlLayer = async (name: string, documents: string[], context: ReadContext): Promise<SourceLayer> => {
  const builder = createFeatureLayerBuilder(context);
  const createHandler = (rootName: string): XmlHandler => {
    if (rootName === 'gpx') return createGpxHandler(builder);
    if (KML_ROOT_NAMES.includes(rootName)) return createKmlHandler(builder, documents.length > 1);
    throw new RouteRejectionError({
      rejectionReason: rootName === 'Workbook' ? 'unsupported_workbook' : 'unrecognized_format',
    });
  };
  for (const [index, text] of documents.entries()) {
    await streamXml(text, createHandler, createStageReporter(context.reportProgress, index, documents.length));
  }
  return builder.buildLayer(name, { code: WGS_84_CRS });
};
