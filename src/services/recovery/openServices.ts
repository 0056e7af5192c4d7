import { createServices, type Services } from '@/services/createServices';
import { migrateDatabase } from '@/services/migration/migrateDatabase';
import type { ServiceAdapters } from '@/types/adapters.types';
import type { SkiaModule } from '@/types/graphics.types';
import { completeRebuild, isRebuildPending, salvageDatabase } from './rebuildDatabase';

export interface StartupProgress {
  task: 'migration' | 'rebuild';
  fraction: number;
}

/** Opens and migrates the database, and rebuilds it if a damaged one has been set aside. */
export const openServices = async (
  adapters: ServiceAdapters,
  skia: SkiaModule,
  onProgress: (progress: StartupProgress) => void,
): Promise<{ services: Services; isRebuilt: boolean }> => {
  const database = adapters.openDatabase();
  const isRebuilt = isRebuildPending(adapters);
  if (isRebuilt)
    await salvageDatabase(adapters, database, (fraction) => onProgress({ task: 'rebuild', fraction: fraction / 2 }));
  await migrateDatabase(database, { onProgress: (fraction) => onProgress({ task: 'migration', fraction }) });
  const services = await createServices(adapters, database, skia);
  if (isRebuilt)
    await completeRebuild(services, (fraction) => onProgress({ task: 'rebuild', fraction: (1 + fraction) / 2 }));
  return { services, isRebuilt };
};
