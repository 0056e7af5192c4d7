import type { MarkerFilter, MarkerLayer } from '@/types/mapCluster.types';
import type { TileType } from '@/types/mapView.types';
import type { PreferenceStorage } from '@/types/storage.types';

const PREFERENCE_KEY = 'mapLayerChoices';

export const MARKER_LAYERS: MarkerLayer[] = ['photos', 'pendingPoints', 'visitedPoints'];

/** `file` and `grid` mount no online provider. */
export type BaseLayer = TileType | 'file' | 'grid';

export interface LayerChoices extends MarkerFilter {
  baseLayer: BaseLayer;
  /** The map file to draw where several cover the view. */
  mapFileId: string | null;
  /** Whether the missions' layers and the surveyed spans are drawn. */
  hasLines: boolean;
}

export const ALL_CONTENT = { markerLayers: MARKER_LAYERS, missionId: null, hasLines: true };

const DEFAULT_CHOICES: LayerChoices = { ...ALL_CONTENT, baseLayer: 'streets', mapFileId: null };

export const readLayerChoices = async (preferences: PreferenceStorage): Promise<LayerChoices> => ({
  ...DEFAULT_CHOICES,
  ...(JSON.parse((await preferences.getItem(PREFERENCE_KEY)) ?? '{}') as Partial<LayerChoices>),
});

export const writeLayerChoices = (preferences: PreferenceStorage, choices: LayerChoices): Promise<void> =>
  preferences.setItem(PREFERENCE_KEY, JSON.stringify(choices));
