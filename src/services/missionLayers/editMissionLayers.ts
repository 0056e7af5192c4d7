import { and, eq, sql } from 'drizzle-orm';
import type { Feature } from 'geojson';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { commitWrite } from '@/services/database/commitWrite';
import { missionLayers } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import {
  createProgressReporter,
  createStageReporter,
  SHORT_YIELD_INTERVAL_MS,
  type ProgressReporter,
} from '@/utils/createProgressReporter';
import { UserFacingError } from '@/utils/errors';
import { forEachInBatches } from '@/utils/mapInBatches';
import { listPaths, type ShapeGeometry } from '@/utils/shapeGeometry';
import { joinFeatures, serializeFeature } from '@/utils/shapeText';

/** For all the layers of a mission: 5,000 cables of 40 vertices. */
export const MAX_VERTEX_COUNT = 200_000;
/** Google Maps has one native view for each line or area. */
export const MAX_FEATURE_COUNT = 20_000;

export interface NewMissionLayer {
  name: string;
  /** In WGS 84. */
  features: Feature<ShapeGeometry, Record<string, string>>[];
}

interface SerializedLayer {
  name: string;
  featureCount: number;
  vertexCount: number;
  geojson: string;
  attributesJson: string;
}

const serializeLayer = async (
  { name, features }: NewMissionLayer,
  reportProgress: ProgressReporter,
): Promise<SerializedLayer> => {
  const featureTexts: string[] = [];
  const attributeTexts: string[] = [];
  let vertexCount = 0;
  await forEachInBatches(features, reportProgress, ({ geometry, properties }) => {
    featureTexts.push(serializeFeature(geometry));
    attributeTexts.push(JSON.stringify(properties));
    for (const path of listPaths(geometry)) vertexCount += path.length;
  });
  const texts = { geojson: joinFeatures(featureTexts), attributesJson: `[${attributeTexts.join()}]` };
  await reportProgress(1);
  return { name, featureCount: features.length, vertexCount, ...texts };
};

const assertWithinLimits = (database: Database, missionId: string, newLayers: SerializedLayer[]): void => {
  const storedRows = database
    .select({ vertexCount: missionLayers.vertexCount, featureCount: missionLayers.featureCount })
    .from(missionLayers)
    .where(eq(missionLayers.missionId, missionId))
    .all();
  const rows = [...storedRows, ...newLayers];
  const vertexCount = rows.reduce((total, row) => total + row.vertexCount, 0);
  const featureCount = rows.reduce((total, row) => total + row.featureCount, 0);
  if (vertexCount <= MAX_VERTEX_COUNT && featureCount <= MAX_FEATURE_COUNT) return;
  throw new UserFacingError(
    `Mission layers exceed a limit: vertexCount=${vertexCount}, featureCount=${featureCount}`,
    'missionLayers.tooLarge',
    { maxVertexCount: MAX_VERTEX_COUNT, maxFeatureCount: MAX_FEATURE_COUNT },
  );
};

/** Ignores the names, since a second download of a file gets another one. */
const isAlreadyStored = (database: Database, missionId: string, layer: SerializedLayer): boolean =>
  database
    .select({ geojson: missionLayers.geojson, attributesJson: sql<string>`${missionLayers.attributes}` })
    .from(missionLayers)
    .where(and(eq(missionLayers.missionId, missionId), eq(missionLayers.featureCount, layer.featureCount)))
    .all()
    .some(({ geojson, attributesJson }) => geojson === layer.geojson && attributesJson === layer.attributesJson);

/** Adds those of `layers` that the mission does not have yet or, past a limit, none. */
export const addMissionLayers = async (
  services: Services,
  missionId: string,
  sourceFile: string,
  layers: NewMissionLayer[],
  control: Partial<TaskControl> = {},
): Promise<{ duplicateCount: number }> => {
  const { database } = services;
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const newLayers: SerializedLayer[] = [];
  for (const [index, layer] of layers.entries()) {
    const serializedLayer = await serializeLayer(layer, createStageReporter(reportProgress, index, layers.length));
    if (!isAlreadyStored(database, missionId, serializedLayer)) newLayers.push(serializedLayer);
  }

  assertWithinLimits(database, missionId, newLayers);
  const statements = newLayers.map(({ attributesJson, ...layer }) =>
    database
      .insert(missionLayers)
      .values({ ...layer, id: createUuid(), missionId, sourceFile, attributes: sql`${attributesJson}` }),
  );
  await commitBulkWrite(services, 'missions', statements, control);
  return { duplicateCount: layers.length - newLayers.length };
};

export const deleteMissionLayer = (services: Services, layerId: string): void =>
  commitWrite(services, 'missions', (transaction) => {
    transaction.delete(missionLayers).where(eq(missionLayers.id, layerId)).run();
  });
