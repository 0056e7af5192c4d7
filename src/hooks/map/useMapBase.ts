import { useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { LayerChoices } from '@/services/map/layerChoices';
import { selectMapFile } from '@/services/mapFiles/mapFileCoverage';
import { getTilesPath } from '@/services/mapFiles/storedMapFiles';
import { buildOfflineStyle, GRID_STYLE } from '@/services/mapStyle/buildOfflineStyle';
import { useListMapFilesQuery } from '@/store/mapFileEndpoints';
import type { Size } from '@/types/graphics.types';
import type { MapFile } from '@/types/mapFile.types';
import type { MapRegion, OfflineBase, OnlineBase, TileStatus, TileType } from '@/types/mapView.types';

/** What the map shows, or why it shows the grid. */
type BaseStatus = TileType | 'grid' | 'file' | 'tilesLoading' | 'tilesUnavailable' | 'fileUnavailable' | 'fileFailed';

export interface MapBaseState {
  status: BaseStatus;
  /** Null if the user has chosen a map file or the grid. */
  onlineBase: OnlineBase | null;
  /** Null while online tiles are shown. */
  offlineBase: OfflineBase | null;
  /** What `offlineBase` draws. Null for the grid. */
  mapFile: MapFile | null;
  setTileStatus: (status: TileStatus) => void;
  reportFileFailure: () => void;
}

/** Falls back from online tiles to a map file that covers the view, and from there to the grid. */
export const useMapBase = (
  { baseLayer, mapFileId }: LayerChoices,
  region: MapRegion | null,
  size: Size,
): MapBaseState => {
  const { mapFileAccess } = useServices();
  const { data: mapFiles = [] } = useListMapFilesQuery();
  const [tileStatus, setTileStatus] = useState<TileStatus>('loading');
  const [failedFileIds, setFailedFileIds] = useState<string[]>([]);

  const tileType = baseLayer === 'streets' || baseLayer === 'satellite' ? baseLayer : null;
  // An unmounted provider loads its tiles again when it is next mounted.
  if (!tileType && tileStatus !== 'loading') setTileStatus('loading');
  const hasOnlineTiles = tileType !== null && tileStatus === 'loaded';

  const selectFile = (candidates: MapFile[]): MapFile | null =>
    region && baseLayer !== 'grid' && !hasOnlineTiles ? selectMapFile(candidates, region, size, mapFileId) : null;
  const mapFile = selectFile(mapFiles.filter(({ id }) => !failedFileIds.includes(id)));
  const styleJson = useMemo(
    () =>
      JSON.stringify(mapFile ? buildOfflineStyle(mapFile, mapFileAccess.getUri(getTilesPath(mapFile))) : GRID_STYLE),
    [mapFile, mapFileAccess],
  );

  const getStatus = (): BaseStatus => {
    if (hasOnlineTiles || baseLayer === 'grid') return baseLayer;
    if (mapFile) return 'file';
    if (selectFile(mapFiles)) return 'fileFailed';
    if (!tileType) return 'fileUnavailable';
    return tileStatus === 'loading' ? 'tilesLoading' : 'tilesUnavailable';
  };

  return {
    status: getStatus(),
    onlineBase: tileType && { type: 'online', tileType },
    offlineBase: hasOnlineTiles ? null : { type: 'offline', styleJson },
    mapFile,
    setTileStatus,
    reportFileFailure: () => {
      if (mapFile) setFailedFileIds([...failedFileIds, mapFile.id]);
    },
  };
};
