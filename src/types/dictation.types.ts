// SKELETON
export type DictationAdapter = object;
