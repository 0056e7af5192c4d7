import type * as english from '../en/annotation';

export const annotation: typeof english.annotation = {
  title: 'Annoter',
  canvas: 'Photo à annoter',
  tool: 'Outil',
  tools: { freehand: 'Crayon', arrow: 'Flèche', ellipse: 'Ellipse', pan: 'Déplacer la photo' },
  color: 'Couleur du trait',
  colors: { red: 'Rouge', yellow: 'Jaune', white: 'Blanc' },
  width: 'Épaisseur du trait',
  widths: { thin: 'Fin', medium: 'Moyen', thick: 'Épais' },
  undo: 'Annuler la dernière action',
  clear: 'Tout effacer',
  unsavedMessage: 'Si vous abandonnez, vos modifications du dessin seront perdues.',
};
