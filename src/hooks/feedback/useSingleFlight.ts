import { useRef, useState } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';

interface SingleFlight {
  isRunning: boolean;
  /** Like `runAction`, but does nothing until the previous action has settled. */
  runSingleFlight: (action: () => unknown) => void;
}

/** For asynchronous actions whose controls stay on screen while they run. */
export const useSingleFlight = (): SingleFlight => {
  const { runAction } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the state has re-rendered the control.
  const isRunningRef = useRef(false);

  const runSingleFlight = (action: () => unknown): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    runAction(async () => {
      try {
        await action();
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    });
  };

  return { isRunning, runSingleFlight };
};
