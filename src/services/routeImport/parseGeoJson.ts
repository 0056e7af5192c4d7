import { z } from 'zod';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { parsePosition } from './coordinateText';
import { RouteRejectionError } from './routeRejectionError';
import { createFeatureTableBuilder, type FeatureProperty, type ParsedPosition, type RouteTable } from './routeTable';

const PROGRESS_INTERVAL_FEATURE_COUNT = 500;

const scalarTextSchema = z.union([z.number(), z.string()]).transform(String);
const crsSchema = z.union([
  z.string(),
  z.object({ properties: z.object({ name: z.string() }) }).transform(({ properties }) => properties.name),
  z
    .object({ properties: z.object({ code: scalarTextSchema }) })
    .transform(({ properties }) => `EPSG:${properties.code}`),
]);
const rootSchema = z.looseObject({ features: z.custom<unknown[]>(Array.isArray).optional() });
const pointSchema = z.object({
  type: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['point', 'multipoint'])),
  coordinates: z.custom<unknown[]>(Array.isArray).catch([]),
});
const featureSchema = z
  .object({
    id: scalarTextSchema.optional().catch(undefined),
    geometry: pointSchema.nullable().catch(null),
    properties: z.record(z.string(), z.unknown()).catch({}),
  })
  .catch({ geometry: null, properties: {} });

/** Detects truncation from the text, because the messages of `JSON.parse` differ between engines. */
const hasUnclosedBracket = (text: string): boolean => {
  let depth = 0;
  let isInString = false;
  for (const [token] of text.matchAll(/\\.|["{}[\]]/g)) {
    if (token === '"') isInString = !isInString;
    else if (!isInString) depth += token === '{' || token === '[' ? 1 : -1;
  }
  return depth > 0;
};

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    throw new RouteRejectionError(
      hasUnclosedBracket(text)
        ? { rejectionReason: 'truncated_file' }
        : { rejectionReason: 'malformed_file', lineNumber: null },
    );
  }
};

const formatJsonValue = (value: unknown): string => {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return value;
  try {
    return JSON.stringify(value);
  } catch {
    // The value's nesting overflows the stack.
    throw new RouteRejectionError({ rejectionReason: 'malformed_file', lineNumber: null });
  }
};

/** Accepts a feature collection, an array of features, one feature or one geometry. */
const readFeatureCollection = (json: unknown): { features: unknown[]; crs?: unknown } => {
  if (Array.isArray(json) && rootSchema.safeParse(json[0]).data?.type === 'Feature') return { features: json };
  const root = rootSchema.safeParse(json).data;
  if (root?.features) return { features: root.features, crs: root.crs };
  if (root?.type === 'Feature') return { features: [root], crs: root.crs };
  if (root?.coordinates) return { features: [{ geometry: root }], crs: root.crs };
  throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });
};

/** QGIS writes every feature of a multipoint layer as a MultiPoint, although each usually has one position. */
const isMultiPointLayer = (features: unknown[]): boolean =>
  features.every((feature) => featureSchema.parse(feature).geometry?.type !== 'point');

const readPointPosition = (
  geometry: z.infer<typeof pointSchema> | null,
  acceptsMultiPoint: boolean,
): ParsedPosition => {
  if (!geometry || (geometry.type === 'multipoint' && !acceptsMultiPoint)) return 'not_a_point';
  const positions = geometry.type === 'point' ? [geometry.coordinates] : geometry.coordinates;
  const [position] = positions;
  if (positions.length > 1 || !Array.isArray(position)) return 'not_a_point';
  return parsePosition(formatJsonValue(position[0]), formatJsonValue(position[1]));
};

export const parseGeoJson = async (text: string, reportProgress: ProgressReporter): Promise<RouteTable> => {
  const { features, crs } = readFeatureCollection(parseJson(text));
  const acceptsMultiPoint = isMultiPointLayer(features);
  const builder = createFeatureTableBuilder();

  for (const [index, feature] of features.entries()) {
    if (index % PROGRESS_INTERVAL_FEATURE_COUNT === 0) await reportProgress(index / features.length);
    const { id, geometry, properties } = featureSchema.parse(feature);
    const textProperties = Object.entries({ id, ...properties }).map(([name, value]): FeatureProperty => ({
      name,
      text: formatJsonValue(value),
    }));
    builder.addFeature(textProperties, readPointPosition(geometry, acceptsMultiPoint));
  }
  return builder.buildTable('geojson', crs ? (crsSchema.safeParse(crs).data ?? formatJsonValue(crs)) : null);
};
