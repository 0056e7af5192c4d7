import type { MercatorBounds } from './mapCluster.types';

export type MapContainer = 'mbtiles' | 'pmtiles';

export type VectorSchema = 'shortbread' | 'openMapTiles' | 'protomaps';

/** What a validated map file holds. */
export interface Tileset {
  content: VectorSchema | 'raster';
  /** In pixels. */
  tileSize: number;
  minZoom: number;
  maxZoom: number;
  /** Rectangles that together contain the file's tiles. */
  coverage: MercatorBounds[];
  /** Plain text, possibly empty. */
  attribution: string;
}

export interface MapFile extends Tileset {
  id: string;
  name: string;
  container: MapContainer;
  /** The size of the file that was picked. */
  sizeBytes: number;
  importedAt: number;
}

/** A picked file that can be larger than the memory. */
export interface PickedMapFile {
  fileName: string;
  sizeBytes: number;
  /** The free space that `storeFile` takes, which is 0 if the picker has already copied the file. */
  requiredBytes: number;
  /** Returns at most `length` bytes from the start of the file. */
  readHeader: (length: number) => Uint8Array;
  /** Copies or moves the file to a `FileStorage` path, outside the JavaScript thread. It cannot be cancelled. */
  storeFile: (path: string) => Promise<void>;
  /** Deletes the picker's copy, if there still is one. */
  releaseFile: () => void;
}

/** Paths are those of `FileStorage`. */
export interface MapFileAccess {
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedMapFile | null>;
  /** Returns the URI from which `MapView` reads the file at `path`. */
  getUri: (path: string) => string;
  /** Resolves to the bundled ZIP of glyph ranges. */
  readGlyphArchive: () => Promise<Uint8Array>;
}
