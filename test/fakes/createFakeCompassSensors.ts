// SKELETON
export const createFakeCompassSensors = () => ({});
