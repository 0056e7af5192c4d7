import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import * as skia from '@shopify/react-native-skia';
import { loadAsync as loadFonts } from 'expo-font';
import { bundledFonts } from '@/assets/bundledFonts';
import { applyLanguage } from '@/i18n/applyLanguage';
import type { Services } from '@/services/createServices';
import { openServices, type StartupProgress } from '@/services/recovery/openServices';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { fontFamilies } from '@/theme/typography';
import type { ServiceAdapters } from '@/types/adapters.types';

export interface AppRuntime {
  services: Services;
  store: AppStore;
  /** True if this launch has rebuilt a damaged database. */
  isRebuilt: boolean;
}

/** Does what must precede the first frame. Only a migration or a rebuild takes longer with a larger library. */
export const startApp = async (
  adapters: ServiceAdapters,
  onProgress: (progress: StartupProgress) => void,
): Promise<AppRuntime> => {
  // The failure screen needs a language and the fonts even if the database does not open.
  applyLanguage('system');
  await loadFonts({
    [fontFamilies.regular]: bundledFonts.regular,
    [fontFamilies.medium]: bundledFonts.medium,
    [fontFamilies.bold]: bundledFonts.bold,
    ...MaterialIcons.font,
  });

  const { services, isRebuilt } = await openServices(adapters, skia, onProgress);
  const store = await createAppStore(services);
  applyLanguage(store.getState().settings.language);
  return { services, store, isRebuilt };
};
