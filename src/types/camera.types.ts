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
