import type * as english from '../en/measurement';

export const measurement: typeof english.measurement = {
  position: 'Position',
  measuredPosition: 'Position mesurée',
  listedPosition: 'Position de la liste',
  accuracy: 'Précision',
  start: 'Mesurer ici',
  repeat: 'Mesurer à nouveau',
  title: 'Mesure de la position',
  fixCount_one: '{{count}} mesure',
  fixCount_other: '{{count}} mesures',
  standStill: 'Placez-vous au pied de l’ouvrage et ne bougez plus. Comptez environ 20 secondes.',
  poorFix: 'Le signal est trop faible pour compter ({{accuracy}}). Patientez, ou dégagez la vue du ciel.',
  complete: 'La position est mesurée. Vous pouvez bouger.',
  finish: 'Terminer maintenant',
  offset: 'À {{distance}} de la liste',
  measuredEarlier: 'Déjà mesurée, {{accuracy}}',
  farFromList: 'C’est loin de la position de la liste. Vérifiez que vous êtes au bon point.',
  remove: 'Retirer la position mesurée',
  removed: 'Position mesurée retirée',
};
