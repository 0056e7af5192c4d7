import { eq } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { readSizeLimits } from '@/services/settings/readDeliverySettings';
import { NO_SIZE_LIMITS, renderStampedJpeg } from '@/services/stamp/renderStampedJpeg';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import type { SizeLimits } from '@/types/delivery.types';
import type { Photo, RenderedPhoto } from '@/types/photo.types';
import type { Database, FileStorage } from '@/types/storage.types';
import { completeCleanup, scheduleCleanup } from './fileCleanup';
import { readIntactOriginal } from './originalIntegrity';
import { createRevisionPath, getPhotoDirectory } from './photoFiles';

/** Returns whether the photo's last stamped JPEG, current or not, exists with its size. */
export const hasStampedFile = (fileStorage: FileStorage, photo: Photo): photo is RenderedPhoto =>
  photo.stampedPath !== null && fileStorage.getFileSize(photo.stampedPath) === photo.stampedSize;

/** Checks sizes too, so that a missing or truncated file is rendered again. */
export const hasCurrentRender = (fileStorage: FileStorage, photo: Photo): photo is RenderedPhoto =>
  photo.renderedRevision === photo.stampRevision &&
  hasStampedFile(fileStorage, photo) &&
  Boolean(fileStorage.getFileSize(photo.thumbnailPath));

export const isRenderedWithLimits = (photo: Photo, limits: SizeLimits): boolean => {
  const { maxLongSidePx, maxFileSizeBytes } = photo.renderedLimits ?? NO_SIZE_LIMITS;
  return maxLongSidePx === limits.maxLongSidePx && maxFileSizeBytes === limits.maxFileSizeBytes;
};

/** A restore or the deletion of a mission changes a photo's limits without changing its `stampRevision`. */
export const hasCurrentLimits = (database: Database, photo: Photo): boolean =>
  isRenderedWithLimits(photo, readSizeLimits(database, photo.missionId));

/**
 * The render job. It commits the revision that it started from, so an edit made meanwhile is rendered next. Resolves to
 * false, and keeps the last stamped JPEG, if the original is damaged.
 */
export const renderPhoto = async (services: CoreServices, photo: Photo): Promise<boolean> => {
  const { database, fileStorage, temporaryFiles, graphics, computeSha256 } = services;
  const originalBytes = await readIntactOriginal(services, photo);
  if (!originalBytes) return false;

  const limits = readSizeLimits(database, photo.missionId);
  const { jpeg, thumbnail } = await renderStampedJpeg(graphics, originalBytes, photo, limits);

  const output = {
    stampedPath: createRevisionPath(photo.id, 'stamped'),
    thumbnailPath: createRevisionPath(photo.id, 'thumbnail'),
    stampedSize: jpeg.length,
    stampedCrc32: await computeCrc32(jpeg),
    stampedSha256: await computeSha256(jpeg),
    renderedRevision: photo.stampRevision,
    renderedLimits: limits,
  };
  scheduleCleanup(services, 'render', photo.id);
  try {
    await temporaryFiles.writeFileAtomically(output.stampedPath, jpeg);
    await temporaryFiles.writeFileAtomically(output.thumbnailPath, thumbnail);
    await fileStorage.syncPaths([output.stampedPath, output.thumbnailPath, getPhotoDirectory(photo.id)]);
    database.update(photos).set(output).where(eq(photos.id, photo.id)).run();
    return true;
  } finally {
    completeCleanup(services, 'render', photo.id);
  }
};
