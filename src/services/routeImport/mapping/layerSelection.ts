import type { LayerOption } from '@/types/routeImport.types';
import { matchCoordinateColumns } from '../headerMatching';
import { isSourcePosition, type SourceLayer } from '../sourceLayer';

const hasPoint = ({ rows }: SourceLayer): boolean => rows.some(({ position }) => isSourcePosition(position));

/** Without any point, a layer that has rows can still be mapped by hand. */
const listCandidateLayers = (layers: SourceLayer[]): SourceLayer[] => {
  const pointLayers = layers.filter(hasPoint);
  return pointLayers.length > 0 ? pointLayers : layers.filter(({ rows, shapeCount }) => rows.length > shapeCount);
};

export const listLayerOptions = (layers: SourceLayer[]): LayerOption[] =>
  listCandidateLayers(layers).map(({ name, rows }) => ({
    name,
    pointCount: rows.filter(({ position }) => isSourcePosition(position)).length,
  }));

/**
 * Returns the layer named `layerName`, or else the layers that could be meant. A sheet whose numbers only resemble
 * coordinates does not compete with one that names them.
 */
export const selectLayers = (layers: SourceLayer[], layerName: string | undefined): SourceLayer[] => {
  const candidateLayers = listCandidateLayers(layers);
  const namedLayer = candidateLayers.find(({ name }) => name === layerName);
  if (namedLayer) return [namedLayer];
  const certainLayers = candidateLayers.filter(
    ({ headerCells }) => !headerCells || matchCoordinateColumns(headerCells).length > 0,
  );
  return certainLayers.length > 0 ? certainLayers : candidateLayers;
};
