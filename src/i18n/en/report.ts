// SKELETON
export const report = {
  title: 'Report',
};
