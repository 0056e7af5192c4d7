import { and, desc, eq, lt, ne, not } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import type { Photo, RenderedPhoto } from '@/types/photo.types';
import { createEmitter, type Emitter } from '@/utils/createEmitter';
import { UserFacingError } from '@/utils/errors';
import { describePhoto } from '@/utils/photoLabels';
import { hasExpectedOriginalSize, readIntactOriginal } from './originalIntegrity';
import { getPhoto } from './photoQueries';
import { hasCurrentLimits, hasCurrentRender, hasStampedFile, renderPhoto } from './renderPhoto';

/** Renders one photo at a time, under `photoFileLock`. Pending work is derived from the rows, so it survives a relaunch. */
export interface RenderQueue {
  /** Renders the newest outdated photo. Resolves to false if there is none. */
  renderNextPhoto: () => Promise<boolean>;
  /**
   * Resolves once the stamped JPEG is current and intact. If the result's `originalState` is `damaged`, its JPEG is the
   * last good one, which may predate an edit. Rejects if there is none, or if the photo is `freed`.
   */
  ensureRendered: (photoId: string) => Promise<RenderedPhoto>;
  /** Reports the failures of `renderNextPhoto`, which skips such a photo until `ensureRendered` or the next launch. */
  subscribeToFailures: Emitter<Photo>['subscribe'];
}

const createUnavailableError = (photo: Photo): UserFacingError =>
  new UserFacingError(
    `Original is unavailable: photoId=${photo.id}, originalState=${photo.originalState}`,
    photo.originalState === 'freed' ? 'photoFiles.freedError' : 'photoFiles.damagedError',
    { photo: describePhoto(photo), location: photo.backupLocation ?? '' },
  );

export const createRenderQueue = (services: CoreServices): RenderQueue => {
  const { database, fileStorage, changes, photoFileLock } = services;
  const failures = createEmitter<Photo>();
  const failedPhotoIds = new Set<string>();

  const renderOnce = async (photo: Photo): Promise<boolean> => {
    if (!(await renderPhoto(services, photo))) return false;
    failedPhotoIds.delete(photo.id);
    changes.emit('photos');
    return true;
  };

  const renderUntilCurrent = async (photoId: string): Promise<RenderedPhoto> => {
    const photo = getPhoto(database, photoId);
    if (photo.originalState === 'freed') throw createUnavailableError(photo);
    if (hasCurrentRender(fileStorage, photo) && hasCurrentLimits(database, photo)) {
      const isDamaged = !hasExpectedOriginalSize(fileStorage, photo) && !(await readIntactOriginal(services, photo));
      return isDamaged ? { ...photo, originalState: 'damaged' } : photo;
    }
    if (await renderOnce(photo)) return renderUntilCurrent(photoId);

    const damagedPhoto = getPhoto(database, photoId);
    if (hasStampedFile(fileStorage, damagedPhoto)) {
      const sha256 = await services.computeSha256(await fileStorage.readFile(damagedPhoto.stampedPath));
      if (sha256 === damagedPhoto.stampedSha256) return damagedPhoto;
    }
    throw createUnavailableError(damagedPhoto);
  };

  const findPendingPhoto = (): Photo | undefined =>
    database
      .select()
      .from(photos)
      .where(
        and(
          lt(photos.renderedRevision, photos.stampRevision),
          ne(photos.status, 'deleted'),
          eq(photos.originalState, 'present'),
          not(isInList(photos.id, [...failedPhotoIds])),
        ),
      )
      .orderBy(desc(photos.createdAt))
      .limit(1)
      .all()[0];

  const renderPendingPhoto = async (): Promise<boolean> => {
    const photo = findPendingPhoto();
    if (!photo) return false;

    try {
      if (await renderOnce(photo)) return true;
    } catch {
      failedPhotoIds.add(photo.id);
    }
    // The photo may have been trashed during the render.
    failures.emit(getPhoto(database, photo.id));
    return true;
  };

  return {
    renderNextPhoto: () => photoFileLock.runExclusively(renderPendingPhoto),
    ensureRendered: (photoId) => photoFileLock.runExclusively(() => renderUntilCurrent(photoId)),
    subscribeToFailures: failures.subscribe,
  };
};
