// SKELETON
export const backup = {
  title: 'Backup',
};
