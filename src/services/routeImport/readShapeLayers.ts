import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import type { NewMissionLayer } from '@/services/missionLayers/editMissionLayers';
import { WGS_84_SYSTEM } from '@/services/projection/resolveDeclaredCrs';
import type { TaskControl } from '@/types/task.types';
import {
  createProgressReporter,
  createStageReporter,
  SHORT_YIELD_INTERVAL_MS,
  type ProgressReporter,
} from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import { createPositionConverter, requireSupportedSystem } from './mapping/createPositionConverter';
import { readSourceLayers } from './readSourceLayers';
import { RouteRejectionError } from './routeRejectionError';
import { readAttributes, type ReaderAdapters, type SourceFile, type SourceLayer } from './sourceLayer';

interface ShapeReadOptions extends Partial<TaskControl> {
  maxVertexCount: number;
}

const MIN_LINE_VERTEX_COUNT = 2;
const MIN_RING_VERTEX_COUNT = 3;

const convertLayer = async (layer: SourceLayer, reportProgress: ProgressReporter): Promise<NewMissionLayer> => {
  const convertPosition = createPositionConverter(requireSupportedSystem(layer.declaredCrs) ?? WGS_84_SYSTEM);
  const features: NewMissionLayer['features'] = [];
  let hasInvalidVertex = false;

  /** Leaves out each invalid vertex, and each part that is then too short. */
  const convertParts = async (parts: Position[][], minVertexCount: number): Promise<Position[][]> => {
    const reportFeatureProgress = (): Promise<void> => reportProgress(Math.min(1, features.length / layer.rows.length));
    const convertedParts: Position[][] = [];
    for (const part of parts) {
      const vertices: Position[] = [];
      await forEachInBatches(part, reportFeatureProgress, ([x = NaN, y = NaN]) => {
        const coordinates = convertPosition({ x, y });
        if (typeof coordinates === 'string') hasInvalidVertex = true;
        else vertices.push([coordinates.lon, coordinates.lat]);
      });
      if (vertices.length >= minVertexCount) convertedParts.push(vertices);
    }
    return convertedParts;
  };

  for (const { cells, geometry } of layer.rows) {
    const lines = await convertParts(geometry?.lines ?? [], MIN_LINE_VERTEX_COUNT);
    const polygons: Position[][][] = [];
    for (const rings of geometry?.polygons ?? []) polygons.push(await convertParts(rings, MIN_RING_VERTEX_COUNT));

    const properties = readAttributes(layer.headers, cells);
    const shapes: (MultiLineString | MultiPolygon)[] = [
      { type: 'MultiLineString', coordinates: lines },
      { type: 'MultiPolygon', coordinates: polygons.filter((rings) => rings.length > 0) },
    ];
    for (const shape of shapes) {
      if (shape.coordinates.length > 0) features.push({ type: 'Feature', geometry: shape, properties });
    }
  }
  if (features.length === 0 && hasInvalidVertex) {
    throw new RouteRejectionError({ rejectionReason: 'missing_crs', layerName: layer.name });
  }
  return { name: layer.name, features };
};

/** Returns the layers of `files` that have lines or areas, in WGS 84. Bad input throws a `UserFacingError`. */
export const readShapeLayers = async (
  adapters: ReaderAdapters,
  files: SourceFile[],
  { maxVertexCount, ...control }: ShapeReadOptions,
): Promise<NewMissionLayer[]> => {
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const sourceLayers = await readSourceLayers(adapters, files, {
    content: 'shapes',
    maxVertexCount,
    reportProgress: createStageReporter(reportProgress, 0, 2),
  });
  const layersWithShapes = sourceLayers.filter(({ shapeCount }) => shapeCount > 0);
  const reportConversion = createStageReporter(reportProgress, 1, 2);
  const layers: NewMissionLayer[] = [];
  for (const [index, layer] of layersWithShapes.entries()) {
    layers.push(await convertLayer(layer, createStageReporter(reportConversion, index, layersWithShapes.length)));
  }
  return layers.filter(({ features }) => features.length > 0);
};
