import type * as english from '../en/routeImport';

export const routeImport: typeof english.routeImport = {
  title: 'Nouvelle mission',
  chooseFile: 'Choisir un fichier',
  changeFile: 'Touchez pour en changer',
  chooseAnotherFile: 'Choisir un autre fichier',
  formats: 'Excel, ODS, CSV, shapefile, GeoPackage, KML, GPX ou GeoJSON',
  createWithoutFile: 'Créer sans fichier',
  reading: 'Lecture du fichier…',
  fileWaiting: '{{fileName}} s’ouvrira quand vous aurez terminé ici',
  import: 'Importer',
  revisedList: 'La plupart de ces points sont déjà dans la mission « {{missionName}} ».',
  updateInstead: 'Mettre à jour cette mission',
  importShapes: 'Afficher ses lignes et zones sur la carte',
  openMission: 'Ouvrir la mission',

  pointsFound_one: '{{count}} point trouvé',
  pointsFound_other: '{{count}} points trouvés',
  farFromJob: 'Ces points sont à {{distance}} de vous. Si c’est anormal, vérifiez les coordonnées ci-dessous.',
  distantPoints_one: '{{names}} est à {{distance}} des autres points. Sa position est peut-être erronée.',
  distantPoints_other: '{{count}} points sont à {{distance}} ou plus des autres, peut-être par erreur : {{names}}',
  omitDistantPoints_one: 'Écarter ce point',
  omitDistantPoints_other: 'Écarter ces points',

  layer: 'Feuille ou couche',
  layerQuestion: 'Quelle feuille ou couche importer ?',
  noCoordinatesFound: 'Aucune coordonnée trouvée',
  filter: {
    title: 'Points à garder',
    allRows: 'Tous les points',
    hint: 'Ou une commune, un technicien, un dossier',
    columnQuestion: 'Filtrer par colonne',
    valueQuestion: 'Cochez les valeurs à garder',
    blank: '(vide)',
    rowCount_one: '{{count}} ligne',
    rowCount_other: '{{count}} lignes',
    keep_one: 'Garder {{count}} ligne',
    keep_other: 'Garder {{count}} lignes',
  },

  readings: {
    title: 'Lecture des coordonnées',
    latFirst: 'Latitude, longitude',
    lonFirst: 'Longitude, latitude',
    swappedSystem: '{{system}}, X et Y inversés',
    distance: 'À {{distance}} de vous',
  },
  orderRequired: 'Le fichier n’indique pas l’ordre des coordonnées. Confirmez-le.',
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
    distant_point: 'Écarté : loin des autres points',
  },

  rejection: {
    no_valid_points: 'Ce fichier n’a aucun point valide. Vérifiez les choix ci-dessous ou corrigez le fichier.',
    no_points: 'Ce fichier n’a aucun point valide. Demandez un fichier qui liste les points à visiter.',
    too_many_rows: 'Ce fichier compte plus de {{maxCount, number}} lignes. Ne gardez que les points à visiter.',
    too_many_columns: 'Ce fichier compte plus de {{maxCount, number}} colonnes. Ne gardez que celles utiles sur place.',
    file_too_large: 'Ce fichier pèse {{size}} et la limite est de {{maxSize}}. N’exportez que les points à visiter.',
    malformed_file: 'Ce fichier est endommagé. Exportez-le de nouveau.',
    malformed_line: 'Ce fichier est endommagé à la ligne {{lineNumber}}. Exportez-le de nouveau.',
    empty_file: 'Ce fichier est vide. Téléchargez-le ou exportez-le de nouveau.',
    truncated_file: 'Ce fichier est incomplet. Téléchargez-le ou exportez-le de nouveau.',
    only_shapes:
      'Ce fichier ne contient que des traces, des lignes ou des zones. Demandez un fichier qui liste les points à visiter.',
    too_many_points:
      'Cette liste compte {{pointCount, number}} points, pour {{maxPointCount, number}} au plus par mission. Choisissez ci-dessous les points à garder.',
    too_many_vertices:
      'Les tracés de ce fichier comptent plus de {{maxCount, number}} sommets. Demandez un fichier réduit ou simplifié.',
    inflated_size_too_large:
      'Décompressé, ce fichier pèse au moins {{size}} et la limite est de {{maxSize}}. N’exportez que les points à visiter.',
    unsupported_crs:
      'Ce fichier utilise la projection {{crs}}, que Jalon ne convertit pas avec précision. Exportez-le en WGS 84.',
    missing_crs:
      'La couche {{layerName}} n’indique pas de projection qui lui corresponde. Ajoutez son fichier .prj ou exportez-la en WGS 84.',
    missing_shapefile_part:
      'Il manque {{fileName}} à ce shapefile. Choisissez ensemble ses fichiers .shp, .dbf et .prj, ou leur archive ZIP.',
    password_protected: 'Ce fichier est protégé par un mot de passe. Demandez une copie non protégée.',
    unsupported_workbook:
      'Jalon n’ouvre pas ce type de document. Dans votre tableur, enregistrez-le au format XLSX ou CSV.',
    unrecognized_format:
      'Ce fichier n’est ni un classeur, ni un fichier CSV, shapefile, GeoPackage, KML, GPX ou GeoJSON. Exportez les points dans l’un de ces formats.',
  },
};
