// SKELETON
export const compass = {
  title: 'Compass',
};
