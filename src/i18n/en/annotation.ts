// SKELETON
export const annotation = {
  title: 'Annotate',
};
