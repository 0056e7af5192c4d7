// SKELETON
export const map = {
  title: 'Map',
};
