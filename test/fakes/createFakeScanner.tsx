// SKELETON
export const createFakeScanner = () => ({ ScannerView: () => null });
