import type * as english from '../en/voice';

export const voice: typeof english.voice = {
  title: 'Note vocale',
  holdToRecord: 'Maintenir pour parler',
  tapHint: 'ou toucher une fois (mains libres)',
  stopRecording: 'Arrêter l’enregistrement',
  releaseToStop: 'Relâcher pour arrêter',
  tapToStop: 'Toucher pour arrêter',
  level: 'Niveau du micro',
  play: 'Écouter la note vocale',
  pause: 'Mettre la note vocale en pause',
  delete: 'Supprimer la note vocale',
  deleted: 'Note vocale supprimée',
  replaced: 'Note vocale remplacée',
  undo: 'Restaurer',
  notStoredTitle: 'La note vocale n’est pas encore enregistrée',
  tooShort: 'Enregistrement trop court. Maintenez le bouton en parlant, ou touchez-le pour démarrer puis arrêter.',
  limitReached: 'Enregistrement arrêté à la limite de {{minuteCount}} minutes. Votre note vocale est conservée.',
  microphoneDenied: 'Micro désactivé – autorisez-le pour enregistrer ou dicter',
  fileMissing: 'Le fichier de cette note vocale est introuvable sur ce téléphone. Réenregistrez-la si possible.',
  recording: 'Enregistrement',
  recordAgain: 'Refaire la note vocale',
  replaceTitle: 'Remplacer la note vocale ?',
  replaceMessage:
    'Cette photo a déjà une note vocale de {{duration}}. La nouvelle démarre aussitôt, et l’effacera quand vous enregistrerez.',
  replace: 'Remplacer',
};
