import { and, eq } from 'drizzle-orm';
import type { Feature } from 'geojson';
import { v4 as createUuid } from 'uuid';
import { getCurrentLanguage } from '@/i18n/i18n';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { commitWrite } from '@/services/database/commitWrite';
import { missionLayers } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { UserFacingError } from '@/utils/errors';
import { forEachInSlices } from '@/utils/forEachInSlices';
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

type LayerRow = typeof missionLayers.$inferInsert;

const countVertices = (features: NewMissionLayer['features']): number =>
  features.flatMap(({ geometry }) => listPaths(geometry)).reduce((total, path) => total + path.length, 0);

const serializeFeatures = async (
  features: NewMissionLayer['features'],
  reportProgress: ProgressReporter,
): Promise<string> => {
  const featureTexts: string[] = [];
  await forEachInSlices(features, reportProgress, ({ geometry }) => featureTexts.push(serializeFeature(geometry)));
  return joinFeatures(featureTexts);
};

const assertWithinLimits = (database: Database, missionId: string, newRows: LayerRow[]): void => {
  const storedRows = database
    .select({ vertexCount: missionLayers.vertexCount, featureCount: missionLayers.featureCount })
    .from(missionLayers)
    .where(eq(missionLayers.missionId, missionId))
    .all();
  const rows = [...storedRows, ...newRows];
  const vertexCount = rows.reduce((total, row) => total + row.vertexCount, 0);
  const featureCount = rows.reduce((total, row) => total + row.featureCount, 0);
  if (vertexCount <= MAX_VERTEX_COUNT && featureCount <= MAX_FEATURE_COUNT) return;
  throw new UserFacingError(
    `Mission layers exceed a limit: vertexCount=${vertexCount}, featureCount=${featureCount}`,
    'missionLayers.tooLarge',
    {
      maxVertexCount: MAX_VERTEX_COUNT.toLocaleString(getCurrentLanguage()),
      maxFeatureCount: MAX_FEATURE_COUNT.toLocaleString(getCurrentLanguage()),
    },
  );
};

/** Ignores the names, since a second download of a file gets another one. */
const isAlreadyStored = (database: Database, { missionId, geojson, attributes = [] }: LayerRow): boolean =>
  database
    .select({ id: missionLayers.id })
    .from(missionLayers)
    .where(
      and(
        eq(missionLayers.missionId, missionId),
        eq(missionLayers.geojson, geojson),
        eq(missionLayers.attributes, attributes),
      ),
    )
    .all().length > 0;

/** Adds those of `layers` that the mission does not have yet or, past a limit, none. */
export const addMissionLayers = async (
  services: Services,
  missionId: string,
  sourceFile: string,
  layers: NewMissionLayer[],
  control: Partial<TaskControl> = {},
): Promise<{ duplicateCount: number }> => {
  const reportProgress = createProgressReporter(control);
  const rows: LayerRow[] = [];
  for (const [index, { name, features }] of layers.entries()) {
    rows.push({
      id: createUuid(),
      missionId,
      name,
      sourceFile,
      featureCount: features.length,
      vertexCount: countVertices(features),
      attributes: features.map(({ properties }) => properties),
      geojson: await serializeFeatures(features, createStageReporter(reportProgress, index, layers.length)),
    });
  }

  const newRows = rows.filter((row) => !isAlreadyStored(services.database, row));
  assertWithinLimits(services.database, missionId, newRows);
  const statements = newRows.map((row) => services.database.insert(missionLayers).values(row));
  await commitBulkWrite(services, 'missions', statements);
  return { duplicateCount: rows.length - newRows.length };
};

export const deleteMissionLayer = (services: Services, layerId: string): void =>
  commitWrite(services, 'missions', (transaction) => {
    transaction.delete(missionLayers).where(eq(missionLayers.id, layerId)).run();
  });
