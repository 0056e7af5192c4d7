import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  surveyor: {
    title: 'Opérateur et entreprise',
    caption: 'Votre nom et votre logo sur vos livrables',
    surveyorName: 'Opérateur',
    surveyorHint: 'Enregistré sur vos prochains relevés, visites et photos.',
    companyName: 'Entreprise',
    companyHint: 'Ces noms figurent dans les tableaux, rapports et métadonnées des photos.',
    logo: 'Logo',
    logoHint: 'PNG ou JPEG, imprimé sur les rapports.',
    chooseLogo: 'Choisir un logo',
    replaceLogo: 'Remplacer',
    removeLogo: 'Retirer',
    notAnImage: '« {{fileName}} » n’est pas une image que Jalon peut lire. Choisissez un fichier PNG ou JPEG.',
    logoTooLarge:
      '« {{fileName}} » est trop grand pour un logo. Choisissez une image de moins de {{size}} et {{megapixels}} mégapixels.',
  },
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
    'Vos photos, notes et positions restent sur ce téléphone jusqu’à ce que vous les partagiez, les exportiez ou les sauvegardiez.',
};
