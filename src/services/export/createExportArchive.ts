import { format } from 'date-fns/format';
import type { Services } from '@/services/createServices';
import { createPhotoNamer } from '@/services/fileNames/createPhotoNamer';
import { MAX_TOKEN_VALUE_LENGTH } from '@/services/fileNames/fileNamePattern';
import { sanitizeFileName } from '@/services/fileNames/sanitizeFileName';
import { populateShareDirectory } from '@/services/sharing/populateShareDirectory';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ArchivedPhoto, ExportArchive, ExportRequest, ExportScope } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { throwIfAborted } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { archivePhoto } from './archivePhoto';
import { createArchiveWriter, type ArchiveWriter } from './createArchiveWriter';
import { listExportMissions, listExportPhotoIds } from './exportQueries';
import { summarizeExport } from './summarizeExport';
import { listTableFiles } from './tables/listTableFiles';

const PHOTOS_PROGRESS_FRACTION = 0.95;

// The receiving app reads a shared archive after the share sheet closes, so it is kept until the next export.
const previousArchivePaths = new WeakMap<Services, string>();

const buildArchiveName = (database: Database, scope: ExportScope): string => {
  const [mission] = scope.kind === 'mission' ? listExportMissions(database, scope) : [];
  const missionName = sanitizeFileName(mission?.name ?? '', MAX_TOKEN_VALUE_LENGTH);
  return `${['Jalon', missionName, format(Date.now(), 'yyyy-MM-dd_HHmmss')].filter(Boolean).join('_')}.zip`;
};

const writeEntries = async (
  services: Services,
  archive: ArchiveWriter,
  { scope, includesOriginals }: ExportRequest,
  { signal, onProgress }: TaskControl,
): Promise<ArchivedPhoto[]> => {
  const yieldOrCancel = async (): Promise<void> => {
    await yieldToEventLoop();
    throwIfAborted(signal);
  };
  const photoIds = listExportPhotoIds(services.database, scope);
  const getBaseName = createPhotoNamer(services.database, photoIds);
  const archivedPhotos: ArchivedPhoto[] = [];

  for (const photoId of photoIds) {
    const entryRequest = { photoId, baseName: getBaseName(photoId), includesOriginal: includesOriginals };
    archivedPhotos.push(await archivePhoto(services, archive, entryRequest));
    onProgress((PHOTOS_PROGRESS_FRACTION * archivedPhotos.length) / photoIds.length);
    await yieldOrCancel();
  }
  for (const { path, formatContent } of listTableFiles(services.database, scope, archivedPhotos)) {
    await archive.addText(path, formatContent());
    await yieldOrCancel();
  }
  await archive.finalizeArchive();
  onProgress(1);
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
  assertFreeSpace(fileStorage, sizeBytes + pendingRenderBytes);

  return populateShareDirectory(services, async (directory) => {
    const fileName = buildArchiveName(database, request.scope);
    const path = `${directory}/${fileName}`;
    previousArchivePaths.set(services, path);
    const output = fileStorage.openFileWriter(path);
    try {
      const archivedPhotos = await writeEntries(services, createArchiveWriter(services, output), request, control);
      return { path, fileName, photos: archivedPhotos.map(({ photo }) => photo) };
    } finally {
      output.close();
    }
  });
};
