import type * as english from '../en/note';

export const note: typeof english.note = {
  title: 'Note',
  label: 'Note',
  placeholder: 'Que montre cette photo ?',
  discardAction: 'Jeter',
  unsavedPhotoMessage_one: 'Si vous abandonnez, la photo ira à la corbeille.',
  unsavedPhotoMessage_other: 'Si vous abandonnez, les {{count}} photos iront à la corbeille.',
  unsavedEditMessage: 'Si vous abandonnez, la photo restera telle qu’avant ces modifications.',
  seriesPhotos: 'Photos de la série',
  retakePhoto: 'Refaire cette photo',
  missingSteps_one: 'Photo manquante : {{steps}}',
  missingSteps_other: 'Photos manquantes : {{steps}}',
  takeMissingStep: 'Compléter',
};
