import { eq } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { renderStampedJpeg } from '@/services/stamp/renderStampedJpeg';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import type { Photo, RenderedPhoto } from '@/types/photo.types';
import type { FileStorage } from '@/types/storage.types';
import { completeCleanup, scheduleCleanup } from './fileCleanup';
import { createRevisionPath, getPhotoDirectory, readPhotoFile } from './photoFiles';

/** Checks sizes too, so that a missing or truncated file is rendered again. */
export const hasCurrentRender = (fileStorage: FileStorage, photo: Photo): photo is RenderedPhoto =>
  photo.renderedRevision === photo.stampRevision &&
  photo.stampedPath !== null &&
  photo.thumbnailPath !== null &&
  fileStorage.getFileSize(photo.stampedPath) === photo.stampedSize &&
  Boolean(fileStorage.getFileSize(photo.thumbnailPath));

/** The render job. It commits the revision that it started from, so an edit made meanwhile is rendered next. */
export const renderPhoto = async (services: CoreServices, photo: Photo): Promise<void> => {
  const { database, fileStorage, temporaryFiles, graphics, computeSha256 } = services;
  const originalBytes = await readPhotoFile(fileStorage, photo, photo.originalPath);
  const { jpeg, thumbnail } = await renderStampedJpeg(graphics, originalBytes, photo);

  const output = {
    stampedPath: createRevisionPath(photo.id, 'stamped'),
    thumbnailPath: createRevisionPath(photo.id, 'thumbnail'),
    stampedSize: jpeg.length,
    stampedCrc32: await computeCrc32(jpeg),
    stampedSha256: await computeSha256(jpeg),
    renderedRevision: photo.stampRevision,
  };
  scheduleCleanup(services, 'render', photo.id);
  try {
    await temporaryFiles.writeFileAtomically(output.stampedPath, jpeg);
    await temporaryFiles.writeFileAtomically(output.thumbnailPath, thumbnail);
    await fileStorage.syncPaths([output.stampedPath, output.thumbnailPath, getPhotoDirectory(photo.id)]);
    database.update(photos).set(output).where(eq(photos.id, photo.id)).run();
  } finally {
    completeCleanup(services, 'render', photo.id);
  }
};
