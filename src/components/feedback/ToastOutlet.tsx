import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, type FC } from 'react';
import { useFeedbackState } from '@/contexts/FeedbackContext';
import { Toast } from './Toast';

/**
 * A row of the layout for the toast. Of the focused screen's outlets, the one that mounted last draws it. `Screen` and
 * the footers have one, so the toast takes its height from the content and moves neither header nor footer.
 */
export const ToastOutlet: FC = () => {
  const outletId = useId();
  const isFocused = useIsFocused();
  const { toast, activeOutletId, registerOutlet } = useFeedbackState();

  useLayoutEffect(() => (isFocused ? registerOutlet(outletId) : undefined), [isFocused, registerOutlet, outletId]);

  return activeOutletId === outletId && toast && <Toast toast={toast} />;
};
