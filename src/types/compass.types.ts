// SKELETON
export type CompassSensors = object;
