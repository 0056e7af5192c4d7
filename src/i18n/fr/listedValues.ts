import type * as english from '../en/listedValues';

export const listedValues: typeof english.listedValues = {
  title: 'Valeurs de la liste',
  hint: 'Chaque colonne préremplit son champ au début d’un relevé, et l’export indique les valeurs que vous avez changées. Un champ qui peut être un défaut est seulement comparé.',
  nonePaired: 'Aucune colonne ne porte le nom d’un champ',
  columnFor: 'Colonne pour {{label}}',
  noColumn: 'Aucune colonne',
  neverPrefilled: 'Jamais prérempli',
  sample: 'Par exemple « {{sample}} »',
  unusedSample: '« {{sample}} » ne convient pas à ce champ',
  fromList: 'D’après la liste',
  asListed: 'Comme la liste',
  listedValue: 'Liste : {{value}}',
  unusedValue: 'Liste : {{value}} (non repris)',
};
