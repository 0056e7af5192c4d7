// SKELETON
export const createFakeExternalStorage = () => ({});
