import type * as english from '../en/position';

export const position: typeof english.position = {
  accuracyClass: { good: 'Bon', fair: 'Moyen', poor: 'Faible', none: 'Sans position' },
  azimuthSuffix: { true: 'NG', magnetic: 'NM' },
  azimuthReference: { true: 'nord géographique', magnetic: 'nord magnétique' },
  externalAccuracy: '{{accuracy}} externe',
  externalGps: 'GPS externe',
  altitude: 'Altitude {{altitude}}',
  searching: 'Recherche du GPS…',
  noFixYet: 'Pas encore de position. Vérifiez que la localisation est activée et placez-vous à découvert.',
  locationOff: 'Localisation désactivée – photos sans position',
  turnOnLocation: 'Activer la localisation',
  approximate: 'La position est approximative. Autorisez la position exacte pour Jalon.',
};
