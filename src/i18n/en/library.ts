// SKELETON
export const library = {
  title: 'Library',
};
