import type * as english from '../en/guidance';

export const guidance: typeof english.guidance = {
  guideMe: 'Me guider',
  showOnMap: 'Voir sur la carte',
  driveThere: 'Itinéraire',
  noNavigationApp: 'Ce téléphone n’a pas d’application de navigation. Installez-en une, puis réessayez.',
  status: {
    searching: 'En attente de votre position. Il faut la localisation et un ciel dégagé.',
    arrived: 'Vous y êtes, à l’erreur du GPS près. Regardez autour de vous.',
    uncertain: 'Le point est dans la marge d’erreur du GPS. Attendez à découvert une meilleure position.',
  },
  noCompass: 'Pas de boussole. Suivez le cap {{bearing}} (nord géographique).',
  uncalibrated: 'Suivez le cap {{bearing}} (nord géographique). Pour la flèche, décrivez un 8 avec le téléphone.',
  direction: {
    ahead: 'Tout droit',
    aheadRight: 'Devant, à droite',
    right: 'À votre droite',
    behindRight: 'Derrière, à droite',
    behind: 'Derrière vous',
    behindLeft: 'Derrière, à gauche',
    left: 'À votre gauche',
    aheadLeft: 'Devant, à gauche',
  },
};
