import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Feedback, ToastRequest, ToastState } from '@/types/feedback.types';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Holds the app-wide toast, announces it and dismisses it after a delay. */
export const useToastController = (): ToastState & Pick<Feedback, 'showToast'> => {
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [outletCount, setOutletCount] = useState(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const registerToastOutlet = useCallback(() => {
    setOutletCount((count) => count + 1);
    return () => setOutletCount((count) => count - 1);
  }, []);

  return {
    toast,
    showToast: setToast,
    dismissToast: () => setToast(null),
    hasToastOutlet: outletCount > 0,
    registerToastOutlet,
  };
};
