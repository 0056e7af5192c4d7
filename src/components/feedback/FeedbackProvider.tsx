import type { FC, PropsWithChildren } from 'react';
import { FeedbackContext, FeedbackStateContext } from '@/contexts/FeedbackContext';
import { useFeedbackController } from '@/hooks/feedback/useFeedbackController';
import { FeedbackHost } from './FeedbackHost';

export const FeedbackProvider: FC<PropsWithChildren> = ({ children }) => {
  const { feedback, state } = useFeedbackController();
  return (
    <FeedbackContext value={feedback}>
      <FeedbackStateContext value={state}>
        <FeedbackHost>{children}</FeedbackHost>
      </FeedbackStateContext>
    </FeedbackContext>
  );
};
