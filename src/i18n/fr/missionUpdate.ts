import type * as english from '../en/missionUpdate';

export const missionUpdate: typeof english.missionUpdate = {
  title: 'Mise à jour par fichier',
  introduction:
    'Choisissez la liste révisée du bureau, ou le tableau de points qu’un collègue a exporté de Jalon. Vous verrez d’abord les changements. Vos relevés et les points que vous avez ajoutés sont toujours conservés.',
  keyColumn: 'Reconnaître les points par',
  nameKey: 'Leur nom',
  apply: 'Mettre à jour la mission',
  applying: 'Mise à jour de la mission',
  applied: 'Mission mise à jour',
  upToDate: 'La mission correspond déjà à cette liste. Il n’y a rien à changer.',

  changes: 'Changements',
  added_one: '{{count}} point ajouté',
  added_other: '{{count}} points ajoutés',
  moved_one: '{{count}} point déplacé',
  moved_other: '{{count}} points déplacés',
  changed_one: '{{count}} point modifié',
  changed_other: '{{count}} points modifiés',
  removed_one: '{{count}} point retiré',
  removed_other: '{{count}} points retirés',
  ambiguous_one: '{{count}} cas ambigu',
  ambiguous_other: '{{count}} cas ambigus',
  unchanged_one: '{{count}} inchangé',
  unchanged_other: '{{count}} inchangés',
  unmatchedRows_one: '{{count}} ligne non appliquée',
  unmatchedRows_other: '{{count}} lignes non appliquées',
  reordered: 'La tournée suivra l’ordre de la nouvelle liste.',
  removedExplanation: 'Un point qui a un relevé ou une visite est conservé, et signalé comme retiré de la liste.',
  ambiguousExplanation:
    'Plusieurs points partagent chacune de ces valeurs. Jalon ne peut pas les distinguer et les laisse tels quels. Choisissez une autre colonne ou demandez une liste corrigée.',
  labels: { name: 'Nom', blank: '(vide)', kept: 'conservé', listedAgain: 'De retour dans la liste' },

  removalTitle_one: 'Retirer {{count}} point ?',
  removalTitle_other: 'Retirer {{count}} points ?',
  removalMessage:
    'La plupart des points de la mission sont absents de cette liste. Vérifiez le fichier et sa colonne du nom.',
  applyAnyway: 'Mettre à jour quand même',

  pointTable: 'C’est un tableau de points de Jalon.',
  pointTableWithoutVisits: 'C’est un tableau de points de Jalon. Il n’a aucune visite qui manque à cette mission.',
  importVisits: 'Ajouter ses visites',
  importVisitsHint: 'Aux seuls points sans visite ici. Les photos et les valeurs ne sont pas copiées.',
  visits_one: '{{count}} visite',
  visits_other: '{{count}} visites',
  updateList: 'En faire aussi la nouvelle liste',
  updateListHint: 'Ajoute, déplace et retire des points',
};
