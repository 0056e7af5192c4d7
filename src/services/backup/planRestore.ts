import type { Services } from '@/services/createServices';
import { DEFAULT_SETTINGS } from '@/services/settings/storedSettings';
import { getFileName } from '@/services/storage/getFileName';
import { findUnusedName } from '@/services/templates/templateNames';
import type { AppSettings } from '@/types/appSettings.types';
import type {
  DamagedFile,
  ManifestPhoto,
  PhotoRestoreJob,
  PhotoRows,
  RestorableFile,
  RestorePlan,
  StandaloneRows,
  ValidBackup,
} from '@/types/backup.types';
import type { FileStorage } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import type { Template } from '@/types/template.types';
import { createDirectoryIndex, getPhotoSegments, type DirectoryIndex } from './backupLayout';
import { listPhotoRows, readStandaloneRows } from './backupQueries';
import { processWithProgress, runDriveTask } from './backupTasks';
import { includesImage, includesPath, listIrreplaceablePaths, listPhotoPaths } from './photoPaths';

const excludeLocalRows = <Row extends { id: string }>(backupRows: Row[], localRows: Row[]): Row[] => {
  const localIds = new Set(localRows.map(({ id }) => id));
  return backupRows.filter(({ id }) => !localIds.has(id));
};

/** A name that is in use gets a copy number, because the template editor refuses a duplicate. */
const selectNewTemplates = (backupTemplates: Template[], localTemplates: Template[]): Template[] => {
  const newTemplates: Template[] = [];
  for (const template of excludeLocalRows(backupTemplates, localTemplates)) {
    newTemplates.push({ ...template, name: findUnusedName([...localTemplates, ...newTemplates], template.name) });
  }
  return newTemplates;
};

const selectNewRows = (backup: StandaloneRows, local: StandaloneRows, hasLocalTrash: boolean): StandaloneRows => {
  const settings: Partial<AppSettings> = Object.fromEntries(
    Object.entries(backup.settings).filter(([key]) => !(key in local.settings)),
  );
  // A shorter retention would purge photos from this phone's trash.
  if (hasLocalTrash && (settings.retentionDays ?? Infinity) < DEFAULT_SETTINGS.retentionDays) {
    delete settings.retentionDays;
  }
  return {
    settings,
    templates: selectNewTemplates(backup.templates, local.templates),
    missions: excludeLocalRows(backup.missions, local.missions),
    missionPoints: excludeLocalRows(backup.missionPoints, local.missionPoints),
    photoSequences: excludeLocalRows(backup.photoSequences, local.photoSequences),
  };
};

/** Omits a generated file that was already missing at backup time, since its absence loses nothing. */
const listExpectedPaths = (rows: ManifestPhoto): string[] =>
  listPhotoPaths(rows).filter(
    (path) => getFileName(path) in rows.fileSizes || listIrreplaceablePaths(rows).includes(path),
  );

/** Returns the paths of a photo on this phone whose files are missing or shorter than in the backup. */
const listRepairablePaths = (fileStorage: FileStorage, localRows: PhotoRows, { fileSizes }: ManifestPhoto): string[] =>
  listPhotoPaths(localRows).filter(
    (path) => (fileStorage.getFileSize(path) ?? 0) < (fileSizes[getFileName(path)] ?? 0),
  );

const findIntactFiles = (
  directoryIndex: DirectoryIndex,
  { photo, fileSizes }: ManifestPhoto,
  paths: string[],
): RestorableFile[] => {
  const sources = directoryIndex.findDirectory(getPhotoSegments(photo.id))?.listEntries().files;
  return paths.map(getFileName).flatMap((fileName) => {
    const source = sources?.get(fileName);
    const sizeBytes = fileSizes[fileName];
    return source && source.getSize() === sizeBytes ? [{ fileName, sizeBytes, source }] : [];
  });
};

/** Compares a backup with this phone and checks the size of each file to copy. Writes nothing. */
export const planRestore = (
  services: Services,
  { directory, manifest }: ValidBackup,
  control: TaskControl,
): Promise<RestorePlan> =>
  runDriveTask(services, 'backup.errors.readFailed', async () => {
    const { database, fileStorage } = services;
    const directoryIndex = createDirectoryIndex(directory);
    const localPhotos = new Map(listPhotoRows(database).map((rows) => [rows.photo.id, rows]));
    const isLocallyTrashed = (photoId: string): boolean => localPhotos.get(photoId)?.photo.status === 'trashed';
    const photoJobs: PhotoRestoreJob[] = [];
    const damagedFiles: DamagedFile[] = [];

    await processWithProgress(manifest.photos, control, (rows) => {
      const { photo } = rows;
      const localRows = localPhotos.get(photo.id);
      const paths = localRows ? listRepairablePaths(fileStorage, localRows, rows) : listExpectedPaths(rows);
      if (paths.length === 0) return;

      const files = findIntactFiles(directoryIndex, rows, paths);
      const damagedPaths = paths.filter((path) => !includesPath(files, path));
      damagedFiles.push(...damagedPaths.map((path) => ({ photo, fileName: getFileName(path) })));
      const isRestorable = localRows ? files.length > 0 : includesImage(files, photo);
      if (isRestorable) photoJobs.push({ rows, isNewPhoto: !localRows, files });
    });

    return {
      ...selectNewRows(manifest, readStandaloneRows(database), [...localPhotos.keys()].some(isLocallyTrashed)),
      photoJobs,
      damagedFiles,
      sizeBytes: photoJobs.flatMap(({ files }) => files).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
      locallyTrashedCount: manifest.photos.filter(
        ({ photo }) => photo.status === 'active' && isLocallyTrashed(photo.id),
      ).length,
    };
  });
