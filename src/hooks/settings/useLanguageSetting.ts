import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { applyLanguage } from '@/i18n/applyLanguage';
import { useAppSelector } from '@/store/storeHooks';

/** Follows the language setting and the system's language, without a restart. */
export const useLanguageSetting = (): void => {
  const language = useAppSelector((state) => state.settings.language);
  const systemLocales = useLocales();
  useEffect(() => applyLanguage(language, systemLocales), [language, systemLocales]);
};
