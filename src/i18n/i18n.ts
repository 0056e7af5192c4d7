import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { createInstance } from 'i18next';
import type { Language } from '@/types/appSettings.types';
import { englishTranslations } from './en/translations';
import { frenchTranslations } from './fr/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslations };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: englishTranslations }, fr: { translation: frenchTranslations } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const getCurrentLanguage = (): Language => (i18n.language === 'fr' ? 'fr' : 'en');

/** Returns the date-fns locale of the current language. */
export const getDateLocale = (): Locale => (getCurrentLanguage() === 'fr' ? fr : enGB);
