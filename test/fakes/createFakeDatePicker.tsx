// SKELETON
export const createFakeDatePicker = () => ({ DatePicker: () => null });
