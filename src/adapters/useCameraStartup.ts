import { requireNativeModule, type NativeModule } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// While another app holds the camera, Android waits for it and emits no event.
const STARTUP_TIMEOUT_MS = 8000;
// The values of `AVCaptureSession.InterruptionReason` for an app in the background and for a busy microphone.
const IGNORED_INTERRUPTION_REASONS = [1, 2];

/** Implemented in modules/camera-interruptions. */
declare class CameraInterruptions extends NativeModule<{ onInterruption: (event: { reason: number }) => void }> {}

interface CameraStartupOptions {
  isTorchOn: boolean;
  onReady?: () => void;
  onError: () => void;
}

/** Returns the props of a `CameraView` that depend on whether the camera has started. */
export const useCameraStartup = ({ isTorchOn, onReady, onError }: CameraStartupOptions): CameraViewProps => {
  const [isReady, setIsReady] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportError(), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  // On iOS, expo-camera reports an interrupted session as ready. A layout effect subscribes before the session starts.
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    const interruptions = requireNativeModule<CameraInterruptions>('CameraInterruptions');
    const subscription = interruptions.addListener('onInterruption', ({ reason }) => {
      if (!IGNORED_INTERRUPTION_REASONS.includes(reason)) reportError();
    });
    return () => subscription.remove();
  }, []);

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
