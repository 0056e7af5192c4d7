export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called with the payload for every frame that shows a QR, EAN-13, Code 128 or Data Matrix code. */
  onDetect: (payload: string) => void;
  onError: () => void;
}
