// SKELETON
export const voice = {
  title: 'Voice note',
};
