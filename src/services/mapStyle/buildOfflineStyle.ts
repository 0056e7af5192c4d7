import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { baseMapColors } from '@/theme/mapStyles';
import type { MapFile } from '@/types/mapFile.types';
import { ANCHOR_LAYERS } from '@/utils/mapLibreLayers';
import { buildVectorLayers } from './buildVectorLayers';

const SOURCE_ID = 'mapFile';

const buildLayerStack = (backgroundColor: string, layers: LayerSpecification[]): LayerSpecification[] => [
  { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
  ...layers,
  ...ANCHOR_LAYERS,
];

/** The grey base of the coordinate grid. */
export const GRID_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: buildLayerStack(baseMapColors.grid, []),
};

/** Returns the style that draws the file at `tilesUri`. Its only URLs are that file and the glyphs beside it. */
export const buildOfflineStyle = (
  { container, content, tileSize }: Pick<MapFile, 'container' | 'content' | 'tileSize'>,
  tilesUri: string,
): StyleSpecification => {
  const url = container === 'pmtiles' ? `pmtiles://${tilesUri}` : tilesUri.replace(/^\w+:/, 'mbtiles:');
  if (content === 'raster') {
    return {
      version: 8,
      sources: { [SOURCE_ID]: { type: 'raster', url, tileSize } },
      layers: buildLayerStack(baseMapColors.grid, [{ id: 'raster', type: 'raster', source: SOURCE_ID }]),
    };
  }
  return {
    version: 8,
    glyphs: tilesUri.replace(/[^/]+$/, '{fontstack}/{range}.pbf'),
    sources: { [SOURCE_ID]: { type: 'vector', url } },
    layers: buildLayerStack(baseMapColors.land, buildVectorLayers(content, SOURCE_ID)),
  };
};
