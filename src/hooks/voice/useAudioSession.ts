import { useEffect, useState } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import { createExclusiveRunner, type StoppableTask } from '@/services/voice/createExclusiveRunner';
import { createEmitter } from '@/utils/createEmitter';

type AudioActivity = 'recording' | 'playback' | 'dictation';

export interface AudioSession {
  activity: AudioActivity | null;
  /** Stops the current activity, then runs `task` and shows its failure. */
  startActivity: (activity: AudioActivity, task: StoppableTask) => void;
  stopActivity: () => void;
  /** Stops the activity and resolves once its result is stored. Rejects with `CancellationError` if it fails. */
  finishActivity: () => Promise<void>;
}

const stopRequests = createEmitter();

/** For a modal that covers the audio controls while their screen keeps the focus. */
export const stopAllAudioActivities = stopRequests.emit;

/** Lets a screen run one audio activity at a time, and stops it when the screen is hidden or unmounted. */
export const useAudioSession = (): AudioSession => {
  const { runAction } = useFeedback();
  const isVisible = useIsScreenVisible();
  const [{ runTask, stopTask }] = useState(createExclusiveRunner);
  const [activity, setActivity] = useState<AudioActivity | null>(null);

  useEffect(() => {
    if (isVisible) return () => runAction(stopTask);
  }, [isVisible, runAction, stopTask]);

  useEffect(() => stopRequests.subscribe(() => runAction(stopTask)), [runAction, stopTask]);

  return {
    activity,
    startActivity: (nextActivity, task) =>
      runAction(() =>
        runTask((stopSignal) => {
          setActivity(nextActivity);
          return task(stopSignal).finally(() => setActivity(null));
        }),
      ),
    stopActivity: () => runAction(stopTask),
    finishActivity: stopTask,
  };
};
