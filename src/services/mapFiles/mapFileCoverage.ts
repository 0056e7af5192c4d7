import type { MercatorPosition } from '@/types/geo.types';
import type { Size } from '@/types/graphics.types';
import type { MapFile } from '@/types/mapFile.types';
import type { MapRegion } from '@/types/mapView.types';
import { computeRegionBounds, TILE_SIZE_DP } from '@/utils/mapRegion';
import { containsPosition, intersectBounds, splitAtAntimeridian } from '@/utils/mercatorBounds';

/** Returns the zoom of a `MapRegion` at which the tiles of `tileZoom` are drawn at their own size. */
export const toRegionZoom = ({ tileSize }: MapFile, tileZoom: number): number =>
  tileZoom + Math.log2(tileSize / TILE_SIZE_DP);

export const coversPosition = ({ coverage }: MapFile, position: MercatorPosition): boolean =>
  coverage.some((bounds) => containsPosition(bounds, position));

/** MapLibre enlarges a file's last level, but draws nothing below its first. */
export const coversView = (mapFile: MapFile, region: MapRegion, size: Size): boolean =>
  region.zoom >= toRegionZoom(mapFile, mapFile.minZoom) &&
  splitAtAntimeridian(computeRegionBounds(region, size, 0)).some((viewBounds) =>
    mapFile.coverage.some((bounds) => intersectBounds(bounds, viewBounds)),
  );

/** Among the files that cover the view, returns `preferredId`, else the most detailed one that covers its centre. */
export const selectMapFile = (
  mapFiles: MapFile[],
  region: MapRegion,
  size: Size,
  preferredId: string | null,
): MapFile | null =>
  mapFiles
    .filter((mapFile) => coversView(mapFile, region, size))
    .sort(
      (a, b) =>
        Number(b.id === preferredId) - Number(a.id === preferredId) ||
        Number(coversPosition(b, region)) - Number(coversPosition(a, region)) ||
        toRegionZoom(b, b.maxZoom) - toRegionZoom(a, a.maxZoom) ||
        b.importedAt - a.importedAt,
    )[0] ?? null;
