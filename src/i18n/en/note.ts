export const note = {
  title: 'Note',
  label: 'Note',
  placeholder: 'What does this photo show?',
  discardAction: 'Discard',
  unsavedTitle: 'Save before leaving?',
  unsavedPhotoMessage_one: 'If you discard, the photo goes to the trash.',
  unsavedPhotoMessage_other: 'If you discard, the {{count}} photos go to the trash.',
  unsavedEditMessage: 'If you discard, the photo stays as it was before these changes.',
  keepEditing: 'Keep editing',
};
