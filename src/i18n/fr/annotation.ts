import type * as english from '../en/annotation';

export const annotation: typeof english.annotation = {
  title: 'Annoter',
  canvas: 'Photo à annoter',
  color: 'Couleur du trait',
  colors: { red: 'Rouge', yellow: 'Jaune', white: 'Blanc' },
  width: 'Épaisseur du trait',
  widths: { thin: 'Fin', medium: 'Moyen', thick: 'Épais' },
  undo: 'Annuler la dernière action',
  clear: 'Tout effacer',
};
