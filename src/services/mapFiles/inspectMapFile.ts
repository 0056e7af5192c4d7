import type { Services } from '@/services/createServices';
import type { MapContainer, PickedMapFile, Tileset } from '@/types/mapFile.types';
import { getErrorMessage } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { describeTileset } from './describeTileset';
import { detectFormat } from './fileSignatures';
import { MapFileError } from './mapFileError';
import { normalizeMbtiles, readMbtilesArchive, readMbtilesSize } from './mbtilesArchive';
import { readPmtilesArchive, readPmtilesSize } from './pmtilesArchive';
import type { TileArchive } from './tileArchive.types';

/** The length of a PMTiles header, which is longer than SQLite's. */
const HEADER_LENGTH = 127;

/** Refuses what the header alone rules out, so that the user does not wait for a copy. */
export const identifyContainer = ({ sizeBytes, readHeader }: PickedMapFile): MapContainer => {
  if (sizeBytes === 0) throw new MapFileError('empty', 'sizeBytes=0');
  const header = readHeader(HEADER_LENGTH);
  const format = detectFormat(header);
  if (format === 'zip' || format === 'gzip') throw new MapFileError('compressedArchive', `format=${format}`);
  if (format !== 'mbtiles' && format !== 'pmtiles') throw new MapFileError('unknownFormat', `format=${format}`);

  const readDeclaredSize = format === 'mbtiles' ? readMbtilesSize : readPmtilesSize;
  const expectedBytes = sizeBytes < HEADER_LENGTH ? HEADER_LENGTH : readDeclaredSize(header);
  if (sizeBytes < expectedBytes) {
    throw new MapFileError('truncated', `sizeBytes=${sizeBytes}, expectedBytes=${expectedBytes}`);
  }
  return format;
};

const prepareMbtiles = async ({ openDatabaseFile }: Services, path: string): Promise<TileArchive> => {
  const { database, close } = openDatabaseFile(path);
  try {
    const archive = await readMbtilesArchive(database);
    normalizeMbtiles(database, archive);
    return archive;
  } finally {
    close();
  }
};

/** Validates the app's copy of a map file, and makes it safe for MapLibre Native, which an invalid file crashes. */
export const inspectMapFile = async (services: Services, container: MapContainer, path: string): Promise<Tileset> => {
  try {
    const archive = await (container === 'mbtiles'
      ? prepareMbtiles(services, path)
      : readPmtilesArchive((offset, length) => services.fileStorage.readFileRange(path, offset, length)));
    await yieldToEventLoop();
    return describeTileset(services.graphics.skia, archive);
  } catch (error) {
    throw error instanceof MapFileError ? error : new MapFileError('damaged', getErrorMessage(error));
  }
};
