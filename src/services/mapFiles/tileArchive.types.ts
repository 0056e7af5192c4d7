import type { MercatorBounds } from '@/types/mapCluster.types';

/** In the XYZ scheme, whose rows run southwards. */
export interface TileIndex {
  x: number;
  y: number;
}

/** What both containers provide. */
export interface TileArchive {
  minZoom: number;
  maxZoom: number;
  coverage: MercatorBounds[];
  /** TileJSON members, unchecked. */
  metadata: Record<string, unknown>;
  /** One tile, as stored. */
  sampleTile: Uint8Array;
}
