import type * as english from '../en/missionLayers';

export const missionLayers: typeof english.missionLayers = {
  title: 'Lignes et zones',
  none: 'Aucune ligne ni zone',
  introduction:
    'Affichez câbles, conduites ou zones sur la carte, depuis un fichier GeoJSON, KML, KMZ ou GPX, un shapefile ou un GeoPackage.',
  manage: 'Gérer les lignes et zones',
  add: 'Ajouter depuis un fichier',
  adding: 'Ajout des couches…',
  chooseTitle: 'Quelles couches ?',
  addChosen: 'Ajouter',
  featureCount_one: '{{count}} ligne ou zone',
  featureCount_other: '{{count}} lignes ou zones',
  alreadyAdded_one: '{{count}} couche était déjà dans cette mission et n’a pas été rajoutée.',
  alreadyAdded_other: '{{count}} couches étaient déjà dans cette mission et n’ont pas été rajoutées.',
  noShapesTitle: 'Rien à ajouter',
  noShapesMessage: 'Ce fichier ne contient ni ligne ni zone. Pour visiter ses points, importez-le comme mission.',
  tooLarge:
    'Les couches d’une mission sont limitées à {{maxFeatureCount, number}} lignes ou zones et {{maxVertexCount, number}} sommets en tout, et celles-ci dépassent. Supprimez une couche, ou demandez un fichier limité à votre secteur.',
  deleteTitle: 'Supprimer cette couche ?',
  deleteMessage: '« {{name}} » sera retirée de cette mission. Pour la retrouver, il vous faudra son fichier.',
  notDrawn_one:
    '{{count}} couche d’une mission plus ancienne n’est pas affichée. Choisissez cette mission pour la voir.',
  notDrawn_other:
    '{{count}} couches de missions plus anciennes ne sont pas affichées. Choisissez une mission pour voir les siennes.',
  noAttributes: 'Le fichier ne donne aucun détail à son sujet.',
};
