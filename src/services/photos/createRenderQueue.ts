import { and, desc, lt, ne, not } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { hasDrafts } from '@/services/drafts/draftQueries';
import type { RenderedPhoto } from '@/types/photo.types';
import { createEmitter, type Emitter } from '@/utils/createEmitter';
import { CancellationError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { getPhoto } from './photoQueries';
import { removeDeletedPhotos } from './removeDeletedPhotos';
import { hasCurrentRender, renderPhoto } from './renderPhoto';

/** Longer than a screen transition. */
export const IDLE_DELAY_MS = 500;

/** Serializes renders and file deletions. Pending work is derived from the rows, so it survives a relaunch. */
export interface RenderQueue {
  /** Processes pending work in the background until the returned function is called. */
  startProcessing: () => () => void;
  /** Restarts the idle delay that precedes the next background job. */
  deferProcessing: () => void;
  /** Suspends background renders until the returned function is called. An open draft also suspends them. */
  pauseProcessing: () => () => void;
  isPaused: () => boolean;
  /** Resolves once the stamped JPEG is current and intact, rendering it regardless of any pause. */
  ensureRendered: (photoId: string) => Promise<RenderedPhoto>;
  /** Runs `job` while no render or deletion runs. `job` must not await `ensureRendered`, which would deadlock. */
  runExclusively: <Result>(job: () => Promise<Result> | Result) => Promise<Result>;
  /** Reports background failures. The queue skips such a photo until `ensureRendered` or the next launch. */
  subscribeToFailures: Emitter<string>['subscribe'];
}

export const createRenderQueue = (services: CoreServices): RenderQueue => {
  const { database, fileStorage, changes } = services;
  const failures = createEmitter<string>();
  const failedPhotoIds = new Set<string>();
  let lastJob: Promise<unknown> = Promise.resolve();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let pauseCount = 0;

  const enqueueJob = <Result>(job: () => Promise<Result> | Result): Promise<Result> => {
    const result = lastJob.then(job);
    lastJob = Promise.allSettled([result]);
    return result;
  };

  const isPaused = (): boolean => !isStarted || pauseCount > 0 || hasDrafts(database);

  const yieldOrCancel = async (): Promise<void> => {
    await yieldToEventLoop();
    if (isPaused()) throw new CancellationError();
  };

  const renderUntilCurrent = async (photoId: string, yieldControl: () => Promise<void>): Promise<RenderedPhoto> => {
    const photo = getPhoto(database, photoId);
    if (hasCurrentRender(fileStorage, photo)) return photo;

    await renderPhoto(services, photo, yieldControl);
    failedPhotoIds.delete(photoId);
    changes.emit('photos');
    return renderUntilCurrent(photoId, yieldControl);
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

  const runBackgroundJob = async (): Promise<void> => {
    await removeDeletedPhotos(services);
    const photoId = findPendingPhotoId();
    if (photoId === undefined || isPaused()) return;

    try {
      await renderUntilCurrent(photoId, yieldOrCancel);
    } catch (error) {
      if (error instanceof CancellationError) return;
      failedPhotoIds.add(photoId);
      failures.emit(photoId);
    }
    deferProcessing();
  };

  const deferProcessing = (): void => {
    clearTimeout(idleTimer);
    if (isStarted) idleTimer = setTimeout(() => void enqueueJob(runBackgroundJob), IDLE_DELAY_MS);
  };

  changes.subscribe(deferProcessing);

  return {
    startProcessing: () => {
      isStarted = true;
      deferProcessing();
      return () => {
        isStarted = false;
        clearTimeout(idleTimer);
      };
    },
    deferProcessing,
    pauseProcessing: () => {
      pauseCount += 1;
      return () => {
        pauseCount -= 1;
        deferProcessing();
      };
    },
    isPaused,
    ensureRendered: (photoId) => enqueueJob(() => renderUntilCurrent(photoId, yieldToEventLoop)),
    runExclusively: enqueueJob,
    subscribeToFailures: failures.subscribe,
  };
};
