import { z } from 'zod';
import type { DeclaredCrs } from '@/services/projection/resolveDeclaredCrs';
import { createStageReporter } from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import type { ReadContext, SourceLayer } from '../../sourceLayer';
import { createFeatureLayerBuilder } from '../createFeatureLayerBuilder';
import { isJsonObject, type JsonObject, parseJsonInSlices } from './parseJsonInSlices';
import { formatJsonValue, readJsonGeometry } from './readJsonGeometry';
import { readRecordLayer } from './readRecordLayer';

const geoJsonCrsSchema = z.union([
  z.object({ properties: z.object({ name: z.string() }) }).transform(({ properties }) => properties.name),
  z
    .object({ properties: z.object({ code: z.union([z.number(), z.string()]) }) })
    .transform(({ properties }) => `EPSG:${properties.code}`),
]);
const esriCrsSchema = z.union([
  z
    .object({ wkid: z.number(), latestWkid: z.number().nullish(), wkt: z.string().optional() })
    .transform(({ wkid, latestWkid, wkt }) => ({ code: `EPSG:${latestWkid ?? wkid}`, wkt })),
  z.object({ wkt: z.string() }),
]);

const toObject = (value: unknown): JsonObject => (isJsonObject(value) ? value : {});

const isFeature = (value: unknown): boolean =>
  isJsonObject(value) &&
  (value.type === 'Feature' || ('geometry' in value && ('properties' in value || 'attributes' in value)));

/** Accepts a feature collection, an array of features, one feature or one geometry. */
const findFeatures = (json: unknown): unknown[] | null => {
  if (Array.isArray(json)) return isFeature(json[0]) ? json : null;
  const root = toObject(json);
  if (Array.isArray(root.features)) return root.features as unknown[];
  if (isFeature(root)) return [root];
  return root.coordinates ? [{ geometry: root }] : null;
};

/** Accepts an array of records, or an object whose longest array holds them, as an API's `results` does. */
const findRecords = (json: unknown): JsonObject[] => {
  if (Array.isArray(json)) return json.filter(isJsonObject);
  return (
    Object.values(toObject(json))
      .map(findRecords)
      .sort((a, b) => b.length - a.length)[0] ?? []
  );
};

const findDeclaredCrs = ({ crs, spatialReference }: JsonObject, [firstFeature]: unknown[]): DeclaredCrs | null => {
  if (crs) return { code: geoJsonCrsSchema.safeParse(crs).data ?? formatJsonValue(crs) };
  const firstGeometry = toObject(toObject(firstFeature).geometry);
  return esriCrsSchema.safeParse(spatialReference ?? firstGeometry.spatialReference).data ?? null;
};

const getGeometryType = (feature: unknown): unknown => toObject(toObject(feature).geometry).type;

/** Reads GeoJSON, an Esri feature set or plain records. */
export const readJsonLayer = async (name: string, text: string, context: ReadContext): Promise<SourceLayer> => {
  const json = await parseJsonInSlices(text, createStageReporter(context.reportProgress, 0, 2));
  const reportProgress = createStageReporter(context.reportProgress, 1, 2);
  const features = findFeatures(json);
  if (!features) return readRecordLayer(name, findRecords(json), reportProgress);

  // QGIS writes every feature of a multipoint layer as a MultiPoint, although each usually has one position.
  const acceptsMultiPoint = !features.some((feature) => getGeometryType(feature) === 'Point');
  const builder = createFeatureLayerBuilder(context);
  await forEachInBatches(features, reportProgress, (feature) => {
    const { id, geometry, properties, attributes } = toObject(feature);
    const textProperties = Object.entries({ id, ...toObject(properties ?? attributes) }).map(([key, value]) => ({
      name: key,
      text: formatJsonValue(value),
    }));
    if (!acceptsMultiPoint && getGeometryType(feature) === 'MultiPoint')
      builder.addPoint(textProperties, 'not_a_point');
    else builder.addFeature(textProperties, readJsonGeometry(geometry));
  });
  return builder.buildLayer(name, findDeclaredCrs(toObject(json), features));
};
