// SKELETON
export const createFakeMap = () => ({ MapView: () => null });
