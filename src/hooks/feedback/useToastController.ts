import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { ToastRequest } from '@/types/feedback.types';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface ToastController {
  toast: ToastRequest | null;
  setToast: (toast: ToastRequest | null) => void;
  /** Dismisses the current toast, but no later one, if stored data changes before the returned function is called. */
  dismissToastOnChange: () => () => void;
}

/** Holds the app-wide toast, announces it and dismisses it after a delay. */
export const useToastController = (): ToastController => {
  const { changes } = useServices();
  const [toast, setToastState] = useState<ToastRequest | null>(null);
  const toastRef = useRef(toast);

  const setToast = useCallback((newToast: ToastRequest | null) => {
    toastRef.current = newToast;
    setToastState(newToast);
  }, []);

  const dismissToastOnChange = useCallback(() => {
    const watchedToast = toastRef.current;
    return changes.subscribe(() => {
      if (toastRef.current === watchedToast) setToast(null);
    });
  }, [changes, setToast]);

  // Covers the changes of background work, and of an action that started before the toast appeared.
  useEffect(
    () =>
      changes.subscribe(() => {
        if (toastRef.current?.action?.isAvailable?.() === false) setToast(null);
      }),
    [changes, setToast],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return { toast, setToast, dismissToastOnChange };
};
