import type { ServiceAdapters } from '@/types/adapters.types';
import type { SkiaModule } from '@/types/graphics.types';
import type { Database } from '@/types/storage.types';
import { createEmitter, type Emitter } from '@/utils/createEmitter';
import { createAzimuthTracker, type AzimuthTracker } from './compass/createAzimuthTracker';
import { createRenderQueue, type RenderQueue } from './photos/createRenderQueue';
import { createPositionTracker, type PositionTracker } from './position/createPositionTracker';
import { createGraphics, type Graphics } from './stamp/createGraphics';
import { createLock, type Lock } from './storage/createLock';
import { createTemporaryFiles, type TemporaryFiles } from './storage/createTemporaryFiles';

/** `photos` covers surveys too, and `missions` their points and visits. */
export const CHANGE_TOPICS = ['photos', 'drafts', 'templates', 'missions', 'backups', 'mapFiles'] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

export interface CoreServices extends ServiceAdapters {
  database: Database;
  /** Every write emits its topic after the commit, which refreshes the queries that provide it. */
  changes: Emitter<ChangeTopic>;
  /** Emits the origin of each failure that a damaged database has caused. */
  databaseDamage: Emitter<'action' | 'background'>;
  graphics: Graphics;
  /** Held by renders, deletions, bulk writes, backups and restores. A holder must not await one, which would deadlock. */
  photoFileLock: Lock;
  temporaryFiles: TemporaryFiles;
}

/** The first parameter of every service function: the adapters and the state that lasts for one launch. */
export interface Services extends CoreServices {
  renderQueue: RenderQueue;
  positionTracker: PositionTracker;
  azimuthTracker: AzimuthTracker;
}

export const createServices = async (
  adapters: ServiceAdapters,
  database: Database,
  skia: SkiaModule,
): Promise<Services> => {
  const coreServices: CoreServices = {
    ...adapters,
    database,
    changes: createEmitter(),
    databaseDamage: createEmitter(),
    graphics: await createGraphics(skia, adapters),
    photoFileLock: createLock(),
    temporaryFiles: createTemporaryFiles(adapters.fileStorage),
  };
  return {
    ...coreServices,
    renderQueue: createRenderQueue(coreServices),
    positionTracker: createPositionTracker(adapters.location),
    azimuthTracker: createAzimuthTracker(adapters.compassSensors),
  };
};
