// SKELETON
export type ScannerViewProps = object;
