import type { Services } from '@/services/createServices';
import type { MapContainer, MapFile } from '@/types/mapFile.types';
import type { FileStorage } from '@/types/storage.types';

// A map file has a directory and no database row, so no backup or export includes it.
export const MAPS_ROOT = 'maps';
export const DESCRIPTOR_FILE_NAME = 'map.json';
/** The directory of a vector map's glyph ranges, which is also the name of its font in the style. */
export const FONT_NAME = 'NotoSans';

export const getTilesFileName = (container: MapContainer): string => `tiles.${container}`;

export const getTilesPath = ({ id, container }: MapFile): string => `${MAPS_ROOT}/${id}/${getTilesFileName(container)}`;

/** Returns the imported map files, newest first. */
export const listMapFiles = async (fileStorage: FileStorage): Promise<MapFile[]> => {
  const readDescriptor = async (id: string): Promise<MapFile> => {
    const bytes = await fileStorage.readFile(`${MAPS_ROOT}/${id}/${DESCRIPTOR_FILE_NAME}`);
    return JSON.parse(new TextDecoder().decode(bytes)) as MapFile;
  };
  const mapFiles = await Promise.all(fileStorage.listDirectory(MAPS_ROOT).map(readDescriptor));
  return mapFiles.sort((a, b) => b.importedAt - a.importedAt);
};

export const deleteMapFile = async ({ fileStorage, temporaryFiles, changes }: Services, id: string): Promise<void> => {
  // The move is atomic, and the next launch deletes what an interruption leaves in the staging directory.
  const stagingPath = temporaryFiles.createStagingPath();
  await fileStorage.moveDirectory(`${MAPS_ROOT}/${id}`, stagingPath);
  changes.emit('mapFiles');
  fileStorage.deleteDirectory(stagingPath);
};
