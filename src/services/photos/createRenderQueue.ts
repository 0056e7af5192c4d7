import { and, desc, lt, ne, not } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import type { RenderedPhoto } from '@/types/photo.types';
import { createEmitter, type Emitter } from '@/utils/createEmitter';
import { getPhoto } from './photoQueries';
import { hasCurrentRender, renderPhoto } from './renderPhoto';

/** Renders one photo at a time, under `photoFileLock`. Pending work is derived from the rows, so it survives a relaunch. */
export interface RenderQueue {
  /** Renders the newest outdated photo. Resolves to false if there is none. */
  renderNextPhoto: () => Promise<boolean>;
  /** Resolves once the stamped JPEG is current and intact. */
  ensureRendered: (photoId: string) => Promise<RenderedPhoto>;
  /** Reports the failures of `renderNextPhoto`, which skips such a photo until `ensureRendered` or the next launch. */
  subscribeToFailures: Emitter<string>['subscribe'];
}

export const createRenderQueue = (services: CoreServices): RenderQueue => {
  const { database, fileStorage, changes, photoFileLock } = services;
  const failures = createEmitter<string>();
  const failedPhotoIds = new Set<string>();

  const renderOnce = async (photoId: string): Promise<void> => {
    await renderPhoto(services, getPhoto(database, photoId));
    failedPhotoIds.delete(photoId);
    changes.emit('photos');
  };

  const renderUntilCurrent = async (photoId: string): Promise<RenderedPhoto> => {
    const photo = getPhoto(database, photoId);
    if (hasCurrentRender(fileStorage, photo)) return photo;

    await renderOnce(photoId);
    return renderUntilCurrent(photoId);
  };

  const findPendingPhotoId = (): string | undefined =>
    database
      .select({ id: photos.id })
      .from(photos)
      .where(
        and(
          lt(photos.renderedRevision, photos.stampRevision),
          ne(photos.status, 'deleted'),
          not(isInList(photos.id, [...failedPhotoIds])),
        ),
      )
      .orderBy(desc(photos.createdAt))
      .limit(1)
      .all()[0]?.id;

  const renderPendingPhoto = async (): Promise<boolean> => {
    const photoId = findPendingPhotoId();
    if (photoId === undefined) return false;

    try {
      await renderOnce(photoId);
    } catch {
      failedPhotoIds.add(photoId);
      failures.emit(photoId);
    }
    return true;
  };

  return {
    renderNextPhoto: () => photoFileLock.runExclusively(renderPendingPhoto),
    ensureRendered: (photoId) => photoFileLock.runExclusively(() => renderUntilCurrent(photoId)),
    subscribeToFailures: failures.subscribe,
  };
};
