export const note = {
  title: 'Note',
  label: 'Note',
  placeholder: 'What does this photo show?',
  discardAction: 'Discard',
  unsavedPhotoMessage_one: 'If you discard, the photo goes to the trash.',
  unsavedPhotoMessage_other: 'If you discard, the {{count}} photos go to the trash.',
  unsavedEditMessage: 'If you discard, the photo stays as it was before these changes.',
  seriesPhotos: 'Photos of the series',
  retakePhoto: 'Retake this photo',
  missingSteps_one: 'Missing photo: {{steps}}',
  missingSteps_other: 'Missing photos: {{steps}}',
  takeMissingStep: 'Take now',
};
