import type * as english from '../en/point';

export const point: typeof english.point = {
  attributesSection: 'Données de la liste',
  historySection: 'Relevés et visites précédents',
  comparisonSection: 'Avant et après',
  before: 'Avant',
  after: 'Après',
  notSurveyedYet: 'Pas encore relevé',
  additionalPhoto: 'Photo supplémentaire',
  course: 'Depuis vous',
  defectValue: 'Défaut : {{value}}',

  enterValues: 'Saisir les valeurs',
  editValues: 'Modifier les valeurs',
  newSurvey: 'Nouveau relevé',
  unsavedSurvey: 'Un relevé de ce point n’est pas enregistré.',
  continueSurvey: 'Reprendre',
  surveyTitle: { proof: 'Preuve du problème', discarded: 'Relevé abandonné', withoutTemplate: 'Photos' },
  earlierSurvey: 'Relevé précédent',
  unticked: 'Décoché',

  visitTitle: 'Visite de {{name}}',
  outcome: 'Résultat',
  recordVisit: 'Noter la visite',
  editVisit: 'Modifier la visite',

  movePhotos: 'Rattacher à un autre point',
  rename: 'Renommer le point',
  renameMessage: 'Ses photos porteront le nouveau nom et seront exportées de nouveau.',
  deletePoint: 'Supprimer le point',
  deleteSurvey: 'Supprimer le relevé',
  deleteNamedSurvey: 'Supprimer « {{name}} »',
  surveyDeleted: 'Relevé supprimé.',
  surveyDeletedWithPhotos_one: 'Relevé supprimé. Sa photo est dans la corbeille.',
  surveyDeletedWithPhotos_other: 'Relevé supprimé. Ses {{count}} photos sont dans la corbeille.',
};
