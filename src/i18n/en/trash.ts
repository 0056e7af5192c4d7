// SKELETON
export const trash = {
  title: 'Trash',
};
