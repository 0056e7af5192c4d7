import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import * as skia from '@shopify/react-native-skia';
import { loadAsync as loadFonts } from 'expo-font';
import { bundledFonts } from '@/assets/bundledFonts';
import { applyLanguage } from '@/i18n/applyLanguage';
import { createServices, type Services } from '@/services/createServices';
import { migrateDatabase } from '@/services/migration/migrateDatabase';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { fontFamilies } from '@/theme/typography';
import type { ServiceAdapters } from '@/types/adapters.types';
import type { TaskControl } from '@/types/task.types';

export interface AppRuntime {
  services: Services;
  store: AppStore;
}

/** Does what must precede the first frame. Only a migration makes its duration depend on the size of the library. */
export const startApp = async (
  adapters: ServiceAdapters,
  onMigrationProgress: TaskControl['onProgress'],
): Promise<AppRuntime> => {
  // The failure screen needs a language and the fonts even if the database does not open.
  applyLanguage('system');
  await loadFonts({
    [fontFamilies.regular]: bundledFonts.regular,
    [fontFamilies.medium]: bundledFonts.medium,
    [fontFamilies.bold]: bundledFonts.bold,
    ...MaterialIcons.font,
  });

  const database = adapters.openDatabase();
  await migrateDatabase(database, { onProgress: onMigrationProgress });
  const services = await createServices(adapters, database, skia);
  const store = await createAppStore(services);
  applyLanguage(store.getState().settings.language);
  return { services, store };
};
