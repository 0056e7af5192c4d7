import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type FC } from 'react';
import { useFeedbackState } from '@/contexts/FeedbackContext';
import { Toast } from './Toast';

interface ToastOutletProps {
  /** The distance from the bottom of the parent view. */
  bottom: number;
}

/** Draws the toast while its screen has the focus, for a screen that has controls at the default position. */
export const ToastOutlet: FC<ToastOutletProps> = ({ bottom }) => {
  const { toast, dismissToast, registerToastOutlet } = useFeedbackState();
  const isFocused = useIsFocused();

  useLayoutEffect(() => (isFocused ? registerToastOutlet() : undefined), [isFocused, registerToastOutlet]);

  return isFocused && toast && <Toast toast={toast} position={{ bottom }} onDismiss={dismissToast} />;
};
