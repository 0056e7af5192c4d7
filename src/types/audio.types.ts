// SKELETON
export type AudioAdapter = object;
