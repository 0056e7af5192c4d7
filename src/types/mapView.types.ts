// SKELETON
export type MapViewProps = object;
