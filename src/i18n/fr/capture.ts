import type * as english from '../en/capture';

export const capture: typeof english.capture = {
  takePhoto: 'Prendre une photo',
  lastPhoto: 'Dernière photo',
  torch: 'Lampe',
  cameraDeniedTitle: 'Jalon a besoin de l’appareil photo',
  cameraDeniedMessage:
    'Autorisez son accès dans les réglages du téléphone pour prendre des photos et scanner des étiquettes.',
  cameraFailedTitle: 'L’appareil photo n’a pas démarré',
  cameraFailedMessage: 'Une autre application l’utilise peut-être. Fermez-la, puis réessayez.',
  pictureFailed: 'L’appareil n’a pas pris la photo. Réessayez.',
  notStoredTitle: 'La photo n’est pas encore enregistrée',
  photoSteps: 'Étapes photo',
  skipStep: 'Passer',
  keepPhoto: 'Garder',
  nextPhoto: 'Prochaine photo',
  stepNotTaken: 'Pas encore de photo',
  retakeHint: 'Toucher pour refaire',
  finishSeries: 'Terminer la série',
  finishSeriesFirst: 'Terminez la série de photos en cours avant de changer de point.',
  lowStorage: 'Stockage presque plein : il reste {{freeSize}}. Exportez vos photos, puis libérez de l’espace.',
};
