import * as skia from '@shopify/react-native-skia';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { applyLanguage } from '@/i18n/applyLanguage';
import { createServices } from '@/services/createServices';
import { migrateDatabase } from '@/services/migration/migrateDatabase';
import type { Adapters } from '@/types/adapters.types';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { loadBulkLibrary } from './sampleData/loadBulkLibrary';
import { loadSampleData } from './sampleData/loadSampleData';
import { exposeTapGuard } from './simulator/exposeTapGuard';
import { createSampleLayers } from './sampleData/map/createSampleLayers';
import { createSampleMap } from './sampleData/map/createSampleMap';
import { PreviewFrame } from './simulator/PreviewFrame';
import { persistPermissions } from './simulator/simulatedPermissions';

const SEEDED_PREFERENCE_KEY = 'isSeeded';

const seedOnFirstStart = async (adapters: Adapters, seed: string): Promise<void> => {
  if (seed === 'none' || (await adapters.preferences.getItem(SEEDED_PREFERENCE_KEY))) return;
  await adapters.preferences.setItem(SEEDED_PREFERENCE_KEY, 'true');

  applyLanguage('system');
  const database = adapters.openDatabase();
  await migrateDatabase(database);
  const services = await createServices(adapters, database, skia);
  await loadSampleData(services);
  await createSampleMap(services);
  await createSampleLayers(services);
  if (Number(seed) > 0) await loadBulkLibrary(services, Number(seed));
};

/** `?seed=` is `sample` (the default), `none` or a number of extra photos. Each value has its own storage. */
export const startPreview = async (): Promise<void> => {
  const seed = new URLSearchParams(location.search).get('seed') ?? 'sample';
  const storageName = `jalon-${seed}`;
  persistPermissions(storageName, seed === 'none' ? 'undetermined' : 'granted');
  const adapters = await createPreviewAdapters(storageName);
  await seedOnFirstStart(adapters, seed);
  exposeTapGuard();

  registerRootComponent(() => (
    <PreviewFrame>
      <App adapters={adapters} />
    </PreviewFrame>
  ));
};
