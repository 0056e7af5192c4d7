import type { MarkerLayer } from '@/types/mapCluster.types';
import type { TileType } from '@/types/mapView.types';
import type { PreferenceStorage } from '@/types/storage.types';

const PREFERENCE_KEY = 'mapLayerChoices';

export const MARKER_LAYERS: MarkerLayer[] = ['photos', 'pendingPoints', 'visitedPoints'];

/** `grid` mounts no map provider. */
export type BaseLayer = TileType | 'grid';

export interface LayerChoices {
  baseLayer: BaseLayer;
  markerLayers: MarkerLayer[];
}

export const readLayerChoices = async (preferences: PreferenceStorage): Promise<LayerChoices> => {
  const storedJson = await preferences.getItem(PREFERENCE_KEY);
  return storedJson ? (JSON.parse(storedJson) as LayerChoices) : { baseLayer: 'streets', markerLayers: MARKER_LAYERS };
};

export const writeLayerChoices = (preferences: PreferenceStorage, choices: LayerChoices): Promise<void> =>
  preferences.setItem(PREFERENCE_KEY, JSON.stringify(choices));
