import { desc, eq, inArray, sql } from 'drizzle-orm';
import { missionLayers, missions } from '@/services/database/schema';
import { isMissionInScope } from '@/services/missions/missionQueries';
import type { MercatorBounds } from '@/types/mapCluster.types';
import type { Database } from '@/types/storage.types';
import { projectBounds } from '@/utils/mercatorBounds';
import { computeShapesExtent } from '@/utils/shapeText';
import { MAX_FEATURE_COUNT, MAX_VERTEX_COUNT } from './editMissionLayers';

export interface MissionLayerSummary {
  id: string;
  name: string;
  sourceFile: string;
  featureCount: number;
  /** Counts the layers of its mission in their order of import. */
  layerIndex: number;
  /** False if the layers of newer missions already reach the limits of one mission. */
  isDrawn: boolean;
}

export interface LayerGeometry {
  id: string;
  geojson: string;
}

export interface ShapeAttributes {
  layerName: string;
  attributes: Record<string, string>;
}

/** Returns the layers of one mission or, for a null `missionId`, of those that are not archived, newest first. */
export const listMissionLayers = (database: Database, missionId: string | null): MissionLayerSummary[] => {
  const { id, name, sourceFile, featureCount, vertexCount } = missionLayers;
  const importOrder = sql`${missionLayers}.rowid`;
  const layerIndex = sql<number>`row_number() over (partition by ${missions.id} order by ${importOrder}) - 1`;
  const totals = { featureCount: 0, vertexCount: 0 };
  return database
    .select({ id, name, sourceFile, featureCount, vertexCount, layerIndex })
    .from(missionLayers)
    .innerJoin(missions, eq(missions.id, missionLayers.missionId))
    .where(isMissionInScope(missionId))
    .orderBy(desc(missions.createdAt), importOrder)
    .all()
    .map((layer) => {
      totals.featureCount += layer.featureCount;
      totals.vertexCount += layer.vertexCount;
      return { ...layer, isDrawn: totals.featureCount <= MAX_FEATURE_COUNT && totals.vertexCount <= MAX_VERTEX_COUNT };
    });
};

export const readLayerGeometries = (database: Database, layerIds: string[]): LayerGeometry[] =>
  database
    .select({ id: missionLayers.id, geojson: missionLayers.geojson })
    .from(missionLayers)
    .where(inArray(missionLayers.id, layerIds))
    .all();

export const findShapeAttributes = (
  database: Database,
  layerId: string,
  featureIndex: number,
): ShapeAttributes | null => {
  const attributesJson = sql<string>`attributes -> ${`$[${featureIndex}]`}`;
  const [row] = database
    .select({ layerName: missionLayers.name, attributesJson })
    .from(missionLayers)
    .where(eq(missionLayers.id, layerId))
    .all();
  return row ? { layerName: row.layerName, attributes: { ...(JSON.parse(row.attributesJson) as object) } } : null;
};

/** Returns the bounds of the first layer in scope, or null if there is none. */
export const findLayerExtent = (database: Database, missionId: string | null): MercatorBounds | null => {
  const [layer] = listMissionLayers(database, missionId);
  const [geometry] = readLayerGeometries(database, layer ? [layer.id] : []);
  return geometry ? projectBounds(computeShapesExtent(geometry.geojson)) : null;
};
