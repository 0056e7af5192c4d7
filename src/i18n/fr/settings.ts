import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  language: 'Langue',
  systemLanguage: 'Système',
  coordFormat: 'Format des coordonnées',
  decimalDegrees: 'Degrés décimaux',
  dms: 'Degrés, minutes, secondes',
  units: 'Unités',
  metres: 'Mètres',
  feet: 'Pieds',
  stampPosition: 'Position du bandeau',
  bottom: 'En bas',
  top: 'En haut',
  stampHint: 'Ces réglages s’appliquent au bandeau des photos prises ou modifiées à partir de maintenant.',
  retention: 'Conservation de la corbeille',
  dayCount: '{{count}} jours',
  shortenRetentionTitle: 'Conserver la corbeille {{count}} jours ?',
  shortenRetentionMessage:
    'Les photos qui y sont depuis plus longtemps seront supprimées définitivement au prochain démarrage de Jalon.',
  shortenRetention: 'Conserver {{count}} jours',
  privacy:
    'Vos photos, notes et positions restent sur ce téléphone jusqu’à ce que vous les partagiez ou les exportiez.',
};
