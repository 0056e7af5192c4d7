import type { Services } from '@/services/createServices';
import { createPhotoNamer } from '@/services/fileNames/createPhotoNamer';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ArchivedPhoto, ExportArchive, ExportRequest } from '@/types/export.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { archivePhoto } from './archivePhoto';
import { buildExportName } from './buildExportName';
import { createArchiveWriter, type ArchiveWriter } from './createArchiveWriter';
import { listExportPhotoIds } from './exportQueries';
import { summarizeExport } from './summarizeExport';
import { listTableFiles } from './tables/listTableFiles';

const PHOTOS_PROGRESS_FRACTION = 0.95;

// The receiving app reads a shared archive after the share sheet closes, so it is kept until the next export.
const previousArchivePaths = new WeakMap<Services, string>();

const writeEntries = async (
  services: Services,
  archive: ArchiveWriter,
  { scope, includesOriginals }: ExportRequest,
  control: TaskControl,
): Promise<ArchivedPhoto[]> => {
  const reportProgress = createProgressReporter(control);
  const photoIds = listExportPhotoIds(services.database, scope);
  const getBaseName = createPhotoNamer(services.database, photoIds);
  const archivedPhotos: ArchivedPhoto[] = [];

  for (const photoId of photoIds) {
    const entryRequest = { photoId, baseName: getBaseName(photoId), includesOriginal: includesOriginals };
    archivedPhotos.push(await archivePhoto(services, archive, entryRequest));
    await reportProgress((PHOTOS_PROGRESS_FRACTION * archivedPhotos.length) / photoIds.length);
  }
  for (const { path, formatContent } of listTableFiles(services.database, scope, archivedPhotos)) {
    await archive.addText(path, formatContent());
    await reportProgress(PHOTOS_PROGRESS_FRACTION);
  }
  await archive.finalizeArchive();
  await reportProgress(1);
  return archivedPhotos;
};

/** Writes the ZIP archive to a share directory, replacing this launch's previous one. A failure leaves no file. */
export const createExportArchive = async (
  services: Services,
  request: ExportRequest,
  control: TaskControl,
): Promise<ExportArchive> => {
  const { database, fileStorage } = services;
  const previousPath = previousArchivePaths.get(services);
  if (previousPath !== undefined) fileStorage.deleteFile(previousPath);

  const { sizeBytes, pendingRenderBytes } = summarizeExport(services, request);
  await assertFreeSpace(fileStorage, sizeBytes + pendingRenderBytes);

  return populateShareDirectory(services, async (directory) => {
    const fileName = `${buildExportName(database, request.scope, 'Jalon')}.zip`;
    const path = `${directory}/${fileName}`;
    previousArchivePaths.set(services, path);
    const output = fileStorage.openFileWriter(path);
    try {
      const archivedPhotos = await writeEntries(services, createArchiveWriter(services, output), request, control);
      const photos = archivedPhotos.map(({ photo }) => photo);
      return { path, fileName, saveFailureKey: 'exporting.saveFailed', photos };
    } finally {
      output.close();
    }
  });
};
