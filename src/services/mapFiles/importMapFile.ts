import { unzipSync } from 'fflate';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { MapFile, PickedMapFile } from '@/types/mapFile.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { throwIfAborted } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { waitForAbort } from '@/utils/waitForAbort';
import { identifyContainer, inspectMapFile } from './inspectMapFile';
import { DESCRIPTOR_FILE_NAME, FONT_NAME, getTilesFileName, MAPS_ROOT } from './storedMapFiles';

const COPY_POLL_INTERVAL_MS = 250;
const COPY_PROGRESS_FRACTION = 0.9;

/** The native copy reports no progress, so the target's size is polled. */
const copyTiles = async (
  { fileStorage }: Services,
  file: PickedMapFile,
  path: string,
  { signal, onProgress }: TaskControl,
): Promise<void> => {
  const reportProgress = (): void =>
    onProgress((COPY_PROGRESS_FRACTION * (fileStorage.getFileSize(path) ?? 0)) / file.sizeBytes);
  const timer = setInterval(reportProgress, COPY_POLL_INTERVAL_MS);
  try {
    // After a cancellation, the copy continues into a deleted file, whose space the system frees at its end.
    await Promise.race([file.storeFile(path), waitForAbort(signal)]);
  } finally {
    clearInterval(timer);
  }
  reportProgress();
  await yieldToEventLoop();
  throwIfAborted(signal);
};

/** Returns the paths of the glyph ranges that have content. */
const writeGlyphs = async (services: Services, directory: string, control: TaskControl): Promise<string[]> => {
  const reportProgress = createProgressReporter(control);
  const entries = Object.entries(unzipSync(await services.mapFileAccess.readGlyphArchive()));
  for (const [index, [fileName, bytes]] of entries.entries()) {
    services.fileStorage.writeFile(`${directory}/${fileName}`, bytes);
    await reportProgress(COPY_PROGRESS_FRACTION + ((1 - COPY_PROGRESS_FRACTION) * index) / entries.length);
  }
  return entries.filter(([, bytes]) => bytes.length > 0).map(([fileName]) => `${directory}/${fileName}`);
};

/** Copies and validates `file` in a staging directory, so that `maps/` only ever holds complete, valid maps. */
export const importMapFile = async (
  services: Services,
  file: PickedMapFile,
  control: TaskControl,
): Promise<MapFile> => {
  const { fileStorage, temporaryFiles, changes } = services;
  const directory = temporaryFiles.createStagingPath();
  try {
    const container = identifyContainer(file);
    await assertFreeSpace(fileStorage, file.requiredBytes);
    const tilesPath = `${directory}/${getTilesFileName(container)}`;
    await copyTiles(services, file, tilesPath, control);

    const mapFile: MapFile = {
      id: createUuid(),
      name: file.fileName.replace(/(.)\.(mb|pm)tiles$/i, '$1'),
      container,
      sizeBytes: file.sizeBytes,
      importedAt: Date.now(),
      ...(await inspectMapFile(services, container, tilesPath)),
    };
    const descriptorPath = `${directory}/${DESCRIPTOR_FILE_NAME}`;
    fileStorage.writeFile(descriptorPath, JSON.stringify(mapFile));
    const glyphPaths =
      mapFile.content === 'raster' ? [] : await writeGlyphs(services, `${directory}/${FONT_NAME}`, control);
    await fileStorage.syncPaths([tilesPath, descriptorPath, ...glyphPaths, directory]);
    throwIfAborted(control.signal);

    await fileStorage.moveDirectory(directory, `${MAPS_ROOT}/${mapFile.id}`);
    changes.emit('mapFiles');
    return mapFile;
  } finally {
    fileStorage.deleteDirectory(directory);
    file.releaseFile();
  }
};
