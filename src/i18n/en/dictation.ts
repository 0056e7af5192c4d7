// SKELETON
export const dictation = {
  title: 'Dictate',
};
