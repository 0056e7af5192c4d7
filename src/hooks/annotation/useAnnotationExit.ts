import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSavePrompt } from '@/hooks/feedback/useSavePrompt';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { saveAnnotation } from '@/services/surveys/storedAnnotation';
import type { Stroke } from '@/types/annotation.types';

/** Asks on Back while `hasChanges` is true. Returns the function that saves `strokes` and closes the screen. */
export const useAnnotationExit = (photoId: string, strokes: Stroke[], hasChanges: boolean): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const promptToSave = useSavePrompt();

  const saveAndExit = (exit: () => void): void => {
    if (hasChanges) saveAnnotation(services, photoId, strokes);
    exit();
  };

  const exitScreen = useExitGuard(hasChanges, (exit) =>
    promptToSave({ message: t('note.unsavedEditMessage'), onSave: () => saveAndExit(exit), onDiscard: exit }),
  );

  return () => runAction(() => saveAndExit(exitScreen));
};
