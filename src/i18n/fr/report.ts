import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Rapport PDF',
  caption: 'Prêt à imprimer, jusqu’à {{maxCount}} photos',
  description: 'Une synthèse, puis chaque point avec ses photos, ses valeurs et ses notes. Les photos sont réduites.',
  share: 'Partager le PDF',
  save: 'Enregistrer le PDF',
  preparing: 'Préparation du rapport',
  tooManyPhotos:
    'Un rapport contient jusqu’à {{maxCount}} photos, et celui-ci en aurait {{photoCount}}. Sélectionnez-en moins dans la galerie, par exemple une journée à la fois, ou exportez-les dans un fichier ZIP.',
  saveFailed:
    'Le rapport n’a pas pu être enregistré dans « {{directoryName}} ». Vérifiez que le support est branché et qu’il a assez d’espace, ou choisissez un autre dossier.',

  fileNamePrefix: 'Rapport',
  missionReport: 'Rapport de mission',
  photoReport: 'Rapport photographique',
  selectionTitle: 'Sélection de photos',
  createdAt: 'Établi le {{dateTime}}',
  summary: 'Synthèse',
  progress: 'Points visités : {{visitedCount}} sur {{pointCount}}',
  wholeMissionProgress: 'Points visités dans toute la mission : {{visitedCount}} sur {{pointCount}}',
  columns: {
    point: 'Point',
    coordinates: 'Coordonnées',
    outcome: 'Résultat',
    visitedAt: 'Visité le',
    photoCount: 'Photos',
    comment: 'Commentaire',
  },
  continued: '{{title}} (suite)',
  withoutPoint: 'Photos sans point',
  voiceNote: 'Note vocale {{duration}}',
  replacedGlyphs:
    '{{symbol}} remplace un caractère que ce rapport ne peut pas imprimer. L’export ZIP contient le texte d’origine.',
  pageNumber: 'Page {{pageNumber}} sur {{pageCount}}',
};
