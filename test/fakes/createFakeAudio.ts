// SKELETON
export const createFakeAudio = () => ({});
