import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSavePrompt } from '@/hooks/feedback/useSavePrompt';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { deleteAnnotationDraft, writeAnnotationDraft } from '@/services/annotation/annotationDrafts';
import { saveAnnotation } from '@/services/surveys/storedAnnotation';
import type { Stroke } from '@/types/annotation.types';

/**
 * While `hasChanges` is true, keeps `strokes` in a draft and asks on Back. Returns the function that saves them and
 * closes the screen.
 */
export const useAnnotationStorage = (photoId: string, strokes: Stroke[], hasChanges: boolean): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const promptToSave = useSavePrompt();

  useEffect(() => {
    runAction(() =>
      hasChanges ? writeAnnotationDraft(services, photoId, strokes) : deleteAnnotationDraft(services, photoId),
    );
  }, [runAction, services, photoId, strokes, hasChanges]);

  const saveAndExit = (exit: () => void): void => {
    if (hasChanges) saveAnnotation(services, photoId, strokes);
    exit();
  };

  const discardAndExit = (exit: () => void): void => {
    deleteAnnotationDraft(services, photoId);
    exit();
  };

  const exitScreen = useExitGuard(hasChanges, (exit) =>
    promptToSave({
      message: t('annotation.unsavedMessage'),
      onSave: () => saveAndExit(exit),
      onDiscard: () => discardAndExit(exit),
    }),
  );

  return () => runAction(() => saveAndExit(exitScreen));
};
