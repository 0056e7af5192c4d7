import type * as english from '../en/routeImport';

export const routeImport: typeof english.routeImport = {
  title: 'Nouvelle mission',
  chooseFile: 'Choisir un fichier',
  changeFile: 'Touchez pour en changer',
  chooseAnotherFile: 'Choisir un autre fichier',
  formats: 'CSV, GPX, GeoJSON, KML ou KMZ',
  createWithoutFile: 'Créer sans fichier',
  reading: 'Lecture du fichier',
  import: 'Importer',
  openMission: 'Ouvrir la mission',

  pointsFound_one: '{{count}} point trouvé',
  pointsFound_other: '{{count}} points trouvés',
  distanceHint: 'Trop loin de l’endroit prévu ? Les coordonnées sont peut-être inversées.',
  swapAxes: 'Inverser latitude et longitude',
  columnsRequired: 'Les en-têtes n’indiquent pas les coordonnées. Vérifiez les colonnes d’après leurs valeurs.',
  crsRequired: 'Ces coordonnées sont en mètres. Indiquez leur projection.',
  confirmMapping: 'Confirmer',
  crs: 'Projection',
  columns: {
    nameColumnIndex: 'Colonne du nom',
    latColumnIndex: 'Colonne latitude ou Y',
    lonColumnIndex: 'Colonne longitude ou X',
  },
  emptyColumn: 'Aucune valeur',
  numberedNames: 'Aucune : numéroter les points',

  importedCount_one: '{{count}} point importé',
  importedCount_other: '{{count}} points importés',
  skippedCount_one: '{{count}} ignoré',
  skippedCount_other: '{{count}} ignorés',
  unusableRows_one: '{{count}} ligne inutilisable',
  unusableRows_other: '{{count}} lignes inutilisables',
  unusableFeatures_one: '{{count}} élément inutilisable',
  unusableFeatures_other: '{{count}} éléments inutilisables',
  moreRows_one: 'et {{count}} autre',
  moreRows_other: 'et {{count}} autres',
  row: 'Ligne {{rowNumber}}',
  feature: 'Élément {{rowNumber}}',
  skipReason: {
    missing_coordinate: 'Il manque une coordonnée',
    invalid_coordinate: 'Une coordonnée est illisible',
    latitude_out_of_range: 'La latitude n’est pas entre −90 et 90',
    longitude_out_of_range: 'La longitude n’est pas entre −180 et 180',
    outside_crs_bounds: 'Hors de la zone de la projection',
    extra_cells: 'Plus de cellules que d’en-têtes : cherchez un séparateur en trop',
    not_a_point: 'Sa géométrie n’est pas un point',
  },

  rejection: {
    no_valid_points: 'Ce fichier n’a aucun point valide. Vérifiez les choix ci-dessous ou corrigez le fichier.',
    no_points: 'Ce fichier n’a aucun point valide. Demandez un fichier qui liste les points à visiter.',
    only_tracks: 'Ce fichier ne contient que des traces, sans point à visiter. Exportez-le avec des points de passage.',
    too_many_points:
      'Ce fichier compte {{pointCount}} points, pour {{maxPointCount}} au plus par mission. Divisez-le en plusieurs fichiers.',
    too_many_rows: 'Ce fichier compte plus de {{maxRowCount}} lignes. Ne gardez que les points à visiter.',
    too_many_columns: 'Ce fichier compte plus de {{maxColumnCount}} colonnes. Ne gardez que celles utiles sur place.',
    file_too_large: 'Ce fichier pèse {{size}} et la limite est de {{maxSize}}. N’exportez que les points à visiter.',
    inflated_size_too_large:
      'Décompressé, ce KMZ pèse {{size}} et la limite est de {{maxSize}}. N’exportez que les points à visiter.',
    unsupported_crs:
      'Ce fichier utilise la projection {{crs}}, que Jalon ne convertit pas. Exportez-le en WGS 84, Lambert-93, CC42 à CC50 ou UTM.',
    malformed_file: 'Ce fichier est endommagé. Exportez-le de nouveau.',
    malformed_line: 'Ce fichier est endommagé à la ligne {{lineNumber}}. Exportez-le de nouveau.',
    empty_file: 'Ce fichier est vide. Téléchargez-le ou exportez-le de nouveau.',
    truncated_file: 'Ce fichier est incomplet. Téléchargez-le ou exportez-le de nouveau.',
    workbook: 'Ce fichier est un classeur. Ouvrez-le dans votre tableur et enregistrez-le au format CSV.',
    unrecognized_format:
      'Ce fichier n’est pas au format CSV, GPX, GeoJSON, KML ou KMZ. Exportez les points dans l’un de ces formats.',
  },
};
