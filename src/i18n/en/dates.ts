// SKELETON
export const dates = {
  title: 'Dates',
};
