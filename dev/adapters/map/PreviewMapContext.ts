import type { Map as GlMap } from 'maplibre-gl';
import { createContext } from 'react';

export interface PreviewMapState {
  map: GlMap;
  /** False while a style loads. A new style drops every source that was added to the previous one. */
  hasStyle: boolean;
}

export const PreviewMapContext = createContext<PreviewMapState | null>(null);
