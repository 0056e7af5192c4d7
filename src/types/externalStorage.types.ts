// SKELETON
export type ExternalStorage = object;
