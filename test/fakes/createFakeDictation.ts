// SKELETON
export const createFakeDictation = () => ({});
