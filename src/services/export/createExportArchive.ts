import type { Services } from '@/services/createServices';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ArchivedPhoto, ExportArchive, ExportMarks, ExportRequest } from '@/types/export.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { archivePhoto } from './archivePhoto';
import { buildExportName } from './buildExportName';
import { createArchiveWriter, type ArchiveWriter } from './createArchiveWriter';
import { buildExportMarks } from './exportMarks';
import { readExportContent } from './readExportContent';
import { summarizeExport } from './summarizeExport';
import { buildTableContext } from './tables/buildTableContext';
import { listTableFiles } from './tables/listTableFiles';

const PHOTOS_PROGRESS_FRACTION = 0.95;

// The receiving app reads a shared archive after the share sheet closes, so it is kept until the next export.
const previousArchivePaths = new WeakMap<Services, string>();

const writeEntries = async (
  services: Services,
  archive: ArchiveWriter,
  { scope, includesOriginals }: ExportRequest,
  control: TaskControl,
): Promise<ExportMarks> => {
  const reportProgress = createProgressReporter(control);
  const content = await readExportContent(services.database, scope, () => reportProgress(0));
  const photoIds = content.photos.map(({ id }) => id);
  const getName = await reservePhotoNames(services.database, photoIds);
  const archivedPhotos: ArchivedPhoto[] = [];

  for (const photoId of photoIds) {
    const entryRequest = { photoId, baseName: getName(photoId).baseName, includesOriginal: includesOriginals };
    archivedPhotos.push(await archivePhoto(services, archive, entryRequest));
    await reportProgress((PHOTOS_PROGRESS_FRACTION * archivedPhotos.length) / photoIds.length);
  }
  for (const { path, chunks } of listTableFiles(buildTableContext(content, archivedPhotos))) {
    await archive.addText(path, [...chunks].join(''));
    await reportProgress(PHOTOS_PROGRESS_FRACTION);
  }
  await archive.finalizeArchive();
  await reportProgress(1);
  return buildExportMarks(content, photoIds);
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
      const marks = await writeEntries(services, createArchiveWriter(services, output), request, control);
      return { path, marks };
    } finally {
      output.close();
    }
  });
};
