// SKELETON
export const exporting = {
  title: 'Export',
};
