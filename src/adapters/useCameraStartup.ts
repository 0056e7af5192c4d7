import type { CameraViewProps } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';

// While another app holds the camera, Android waits for it and emits no event.
const STARTUP_TIMEOUT_MS = 8000;

interface CameraStartupOptions {
  isTorchOn: boolean;
  onReady?: () => void;
  onError: () => void;
}

/** Returns the props of a `CameraView` that depend on whether the camera has started. */
export const useCameraStartup = ({ isTorchOn, onReady, onError }: CameraStartupOptions): CameraViewProps => {
  const [isReady, setIsReady] = useState(false);
  const handleTimeout = useEffectEvent(onError);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => handleTimeout(), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return {
    // iOS applies this prop when it changes, and starting the capture session then switches the torch off.
    enableTorch: isTorchOn && isReady,
    onCameraReady: () => {
      setIsReady(true);
      onReady?.();
    },
    onMountError: onError,
  };
};
