import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a JPEG, for `FileStorage.importFile`. Call it only after `onReady`. */
  takePicture: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** From 0 (widest) to 1. */
  zoom: number;
  onReady: () => void;
  onError: () => void;
}

export interface ScannerViewProps extends Pick<CameraPreviewProps, 'isTorchOn' | 'onError'> {
  /** Called with the payload for every frame that shows a QR, EAN-13, Code 128 or Data Matrix code. */
  onDetect: (payload: string) => void;
}
