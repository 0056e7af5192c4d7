// SKELETON
export const templates = {
  title: 'Templates',
};
