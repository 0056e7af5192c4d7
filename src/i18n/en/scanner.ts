// SKELETON
export const scanner = {
  title: 'Scan',
};
