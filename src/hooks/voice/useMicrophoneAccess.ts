import { useEffect, useState } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';

export interface MicrophoneAccess {
  isDenied: boolean;
  /** Shows the system prompt if necessary, and resolves to whether access is granted. */
  ensureAccess: () => Promise<boolean>;
}

/** Prompts at the first use of the microphone, rather than when the editor opens, since many notes are only typed. */
export const useMicrophoneAccess = (): MicrophoneAccess => {
  const { microphonePermission } = useServices().audio;
  const { runAction } = useFeedback();
  const isVisible = useIsScreenVisible();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const readPermission = async (): Promise<void> => {
      const status = await microphonePermission.getStatus();
      // After a first refusal, Android still reports `undetermined`.
      if (status !== 'undetermined') setIsDenied(status === 'denied');
    };
    if (isVisible) runAction(readPermission);
  }, [microphonePermission, isVisible, runAction]);

  const ensureAccess = async (): Promise<boolean> => {
    // On Android, even a request that shows no prompt can pause the activity.
    if ((await microphonePermission.getStatus()) === 'granted') return true;
    const isGranted = (await microphonePermission.requestAccess()) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  };

  return { isDenied, ensureAccess };
};
