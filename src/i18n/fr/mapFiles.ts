import type * as english from '../en/mapFiles';

export const mapFiles: typeof english.mapFiles = {
  title: 'Cartes hors ligne',
  none: 'Aucun fichier de carte',
  summary_one: '{{count}} fichier de carte, {{size}}',
  summary_other: '{{count}} fichiers de carte, {{size}}',
  introduction:
    'Avec un fichier de carte de votre secteur, la carte montre les rues et les bâtiments même sans réseau. Demandez un fichier MBTiles ou PMTiles à votre bureau, copiez-le sur ce téléphone, puis importez-le.',
  notBackedUp: 'Les fichiers de carte ne sont ni sauvegardés ni exportés.',
  import: 'Importer une carte',
  importing: 'Import de la carte…',
  imported: '« {{name}} » est disponible hors ligne',
  manage: 'Gérer les cartes',
  content: { raster: 'Image', vector: 'Plan' },
  coversAll: 'Couvre {{missionName}}',
  coversSome: 'Couvre {{coveredCount}} des {{pointCount}} points de {{missionName}}',
  coversNone: 'Ne couvre pas {{missionName}}',
  delete: 'Supprimer {{name}}',
  deleteTitle: 'Supprimer cette carte ?',
  deleteMessage: '« {{name}} » ({{size}}) sera retirée de Jalon. Vos photos et vos missions sont conservées.',
  refusal: {
    empty: 'Ce fichier est vide. Téléchargez-le ou copiez-le de nouveau.',
    truncated: 'Ce fichier de carte est incomplet : son téléchargement ou sa copie a été interrompu. Recommencez.',
    damaged: 'Ce fichier de carte est endommagé. Téléchargez-le ou copiez-le de nouveau.',
    compressedArchive:
      'Ce fichier est une archive compressée. Extrayez-la, puis importez son fichier MBTiles ou PMTiles.',
    unknownFormat: 'Ce fichier n’est pas une carte MBTiles ou PMTiles.',
    unknownVersion: 'Jalon lit la version 3 de PMTiles, et ce fichier est d’une autre version. Convertissez-le.',
    noTiles: 'Ce fichier de carte ne contient aucune tuile. Vérifiez l’emprise et les niveaux de zoom choisis.',
    unsupportedTiles:
      'Jalon ne peut pas afficher les tuiles de ce fichier. Il faut du PNG, du JPEG, du WebP ou du vectoriel (MVT).',
    unsupportedCompression: 'Jalon ne lit pas la compression de ce fichier. Il faut du gzip, ou aucune compression.',
    unknownSchema:
      'Jalon ne connaît pas les couches de cette carte vectorielle. Il faut une carte Shortbread, OpenMapTiles ou Protomaps, ou une carte en images.',
    remoteTiles: 'Ce fichier de carte renvoie à une adresse internet pour ses tuiles : il est inutilisable hors ligne.',
  },
};
