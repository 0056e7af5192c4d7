import type * as english from '../en/common';

export const common: typeof english.common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  discard: 'Abandonner',
  loading: 'Chargement',
  openCamera: 'Ouvrir l’appareil photo',
  openSettings: 'Ouvrir les réglages',
  retry: 'Réessayer',
  save: 'Enregistrer',
  share: 'Partager',
  undo: 'Annuler',
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  yes: 'Oui',
  no: 'Non',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  megabytes: '{{size}} Mo',
  gigabytes: '{{size}} Go',
  unsavedTitle: 'Enregistrer avant de quitter ?',
  discardTitle: 'Quitter sans enregistrer ?',
  discardMessage: 'Votre saisie sera perdue.',
  moreActions: 'Autres actions',
  keepEditing: 'Continuer à modifier',
  search: 'Rechercher',
  choose: 'Choisir…',
  migrationTitle: 'Mise à jour de votre carnet',
  migrationMessage: 'Elle n’a lieu qu’une fois. Si Jalon se ferme entre-temps, rien n’est perdu et elle recommence.',
  noMatchTitle: 'Aucun résultat',
  noMatchMessage: 'Vérifiez le nom, ou n’en saisissez qu’une partie.',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points',
};

export const tabs: typeof english.tabs = {
  Capture: 'Photo',
  Library: 'Galerie',
  Map: 'Carte',
  Missions: 'Missions',
  Settings: 'Réglages',
};

export const errors: typeof english.errors = {
  title: 'L’opération a échoué',
  unexpected: 'Un problème inattendu est survenu. Votre travail enregistré est intact. Réessayez.',
  storageFull: 'Le stockage du téléphone est plein. Libérez de l’espace, puis réessayez.',
  notEnoughSpace:
    'Il faut {{requiredSize}} et il ne reste que {{freeSize}} sur le téléphone. Libérez de l’espace, puis réessayez.',
  unreadableImage:
    'L’image de la photo {{photo}} est illisible. Son fichier et sa note sont conservés. Refaites la photo si possible.',
  loadFailedTitle: 'Affichage impossible',
  notFound: {
    mission: 'Cette mission a été supprimée',
    point: 'Ce point a été supprimé',
    survey: 'Ce relevé a été déplacé ou supprimé',
    surveyDraft: 'Cette fiche est déjà fermée',
    photo: 'Cette photo n’est plus dans la galerie',
  },
  crashTitle: 'Jalon a rencontré un problème',
  startupTitle: 'Jalon ne peut pas ouvrir son carnet',
  startupMessage:
    'Vos photos sont intactes. Vérifiez qu’il reste de l’espace sur le téléphone et que Jalon est à jour, puis réessayez. Ne désinstallez pas Jalon : cela les effacerait.',
};
