// SKELETON
export const routeImport = {
  title: 'New mission',
};
