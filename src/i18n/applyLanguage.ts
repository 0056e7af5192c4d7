import { getLocales } from 'expo-localization';
import type { AppSettings } from '@/types/appSettings.types';
import { i18n } from './i18n';

/** `system` selects the first supported language among the user's preferences, or English. */
export const applyLanguage = (language: AppSettings['language'], systemLocales = getLocales()): void => {
  const systemLocale = systemLocales.find(({ languageCode }) => languageCode === 'fr' || languageCode === 'en');
  void i18n.changeLanguage(language === 'system' ? (systemLocale?.languageCode ?? 'en') : language);
};
