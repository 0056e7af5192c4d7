import { gunzipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';
import type { SkiaModule } from '@/types/graphics.types';
import type { Tileset, VectorSchema } from '@/types/mapFile.types';
import { collapseWhitespace } from '@/utils/text';
import { detectFormat } from './fileSignatures';
import { MapFileError } from './mapFileError';
import type { TileArchive } from './tileArchive.types';

const VECTOR_TILE_SIZE = 512;
/** All three schemas hold OpenStreetMap data, whose licence requires a credit even if the file states none. */
const OPENSTREETMAP_ATTRIBUTION = '© OpenStreetMap contributors';

/** A file has a schema if it has all of these layers. */
const IDENTIFYING_LAYERS: [VectorSchema, string[]][] = [
  ['shortbread', ['streets']],
  ['openMapTiles', ['transportation']],
  ['protomaps', ['roads', 'earth']],
];

const metadataSchema = z.object({
  attribution: z.string().catch(''),
  vector_layers: z.array(z.object({ id: z.string() })).catch([]),
});

const convertHtmlToText = (html: string): string => collapseWhitespace(DomUtils.textContent(parseDocument(html)));

const measureRasterTile = ({ Skia }: SkiaModule, tile: Uint8Array): number => {
  // `fromBytes` ignores a view's offset and length.
  const data = Skia.Data.fromBytes(new Uint8Array(tile));
  const image = Skia.Image.MakeImageFromEncoded(data);
  const width = image?.width();
  image?.dispose();
  data.dispose();
  if (!width) throw new MapFileError('damaged', `undecodable tile of length=${tile.length}`);
  return width;
};

/** Identifies the content from a tile, since metadata can omit or misstate the format. */
export const describeTileset = (skia: SkiaModule, { metadata, sampleTile, ...extent }: TileArchive): Tileset => {
  const { attribution: attributionHtml, vector_layers: layers } = metadataSchema.parse(metadata);
  const attribution = convertHtmlToText(attributionHtml);
  const tile = detectFormat(sampleTile) === 'gzip' ? gunzipSync(sampleTile) : sampleTile;
  // A vector tile without features is empty.
  const format = tile.length === 0 ? 'mvt' : detectFormat(tile);

  if (format === 'png' || format === 'jpeg' || format === 'webp') {
    return { ...extent, attribution, content: 'raster', tileSize: measureRasterTile(skia, tile) };
  }
  if (format !== 'mvt') {
    throw new MapFileError(tile.every((byte) => byte === 0) ? 'truncated' : 'unsupportedTiles', `format=${format}`);
  }

  const layerIds = layers.map(({ id }) => id);
  const [content] = IDENTIFYING_LAYERS.find(([, ids]) => ids.every((id) => layerIds.includes(id))) ?? [];
  if (!content) throw new MapFileError('unknownSchema', `layerIds=${layerIds.join()}`);
  return { ...extent, attribution: attribution || OPENSTREETMAP_ATTRIBUTION, content, tileSize: VECTOR_TILE_SIZE };
};
