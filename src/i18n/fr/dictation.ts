import type * as english from '../en/dictation';

export const dictation: typeof english.dictation = {
  title: 'Dicter',
  stop: 'Arrêter',
  listening: 'Dictée en cours, hors ligne',
  prompt: 'Parlez…',
  nothingHeard: 'Aucune parole détectée. Réessayez plus près du téléphone.',
  failed: 'La dictée s’est interrompue. Une autre application utilise peut-être le micro. Réessayez.',
  noteFull: 'La note est limitée à {{maxLength}} caractères. Ce passage n’a pas été ajouté : « {{overflowText}} »',
  unavailableTitle: 'Dictée indisponible',
  privacyNotice: 'Jalon n’envoie jamais votre voix en ligne. Vous pouvez enregistrer une note vocale à la place.',
  unavailable: {
    systemTooOld: 'La dictée hors ligne nécessite Android 13 ou une version ultérieure.',
    noOnDeviceRecognizer: 'Ce téléphone ne propose pas de reconnaissance vocale hors ligne.',
    languageNotInstalled:
      'Le français hors ligne n’est pas installé. Activez la dictée et téléchargez la langue dans les réglages du téléphone.',
    notDefaultLocale:
      'La dictée hors ligne nécessite un iPhone réglé en français avec la région correspondante, par exemple la France.',
  },
};
