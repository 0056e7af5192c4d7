import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useSavePrompt } from '@/hooks/feedback/useSavePrompt';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { resumeCapture } from '@/services/capture/captureCommands';
import { completeSurvey, discardDraft, saveSurvey } from '@/services/surveys/closeDraft';
import { hasUnsavedChanges } from '@/services/surveys/draftQueries';
import type { SurveyFormView } from '@/services/surveys/surveyViews';
import type { StepChoice, SurveyFormValues } from '@/types/survey.types';

export interface SurveyExit {
  saveAndClose: () => void;
  /** Saves, marks the point done and opens Capture at the next point. */
  completePoint: (pointId: string) => void;
  discardAndClose: () => void;
  /** Opens Capture for one more photo, leaving the draft open. */
  takePhoto: (step: StepChoice) => void;
  /** For a caller that has closed the draft. */
  exitToCapture: () => void;
}

/** The actions that close the form, including Back. Each awaits `finishPendingInput` first. */
export const useSurveyExit = (
  form: UseFormReturn<SurveyFormValues>,
  { survey, draft, entries, isCapturePending }: SurveyFormView,
  finishPendingInput: () => Promise<void>,
): SurveyExit => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { requestConfirmation, showNotice, showToast } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const promptToSave = useSavePrompt();
  const { openCapture } = useCaptureActions();
  const { advanceFromPoint } = useVisitActions();

  const newPhotoCount = entries.filter((entry) => entry.draft.isNewPhoto).length;
  const discardMessage =
    newPhotoCount > 0 ? t('note.unsavedPhotoMessage', { count: newPhotoCount }) : t('note.unsavedEditMessage');

  // Storing a recording takes time, during which the buttons can be pressed again.
  const runExit = (exit: () => unknown): void =>
    runSingleFlight(async () => {
      await finishPendingInput();
      await exit();
    });

  const saveForm = (closeForm: () => void): Promise<void> => {
    // A survey is reached through its point or its photos.
    if (survey.pointId === null && entries.length === 0) {
      return showNotice({ title: t('note.photoRequiredTitle'), message: t('note.photoRequiredMessage') });
    }
    return form.handleSubmit((values) => {
      saveSurvey(services, survey.id, values);
      closeForm();
    })();
  };

  const discardForm = (closeForm: () => void): void => {
    const { trashedPhotoIds, canRevert, revertChange } = discardDraft(services, survey.id, form.getValues());
    closeForm();
    if (trashedPhotoIds.length === 0) return;
    const reopenForm = (): void => {
      revertChange();
      navigation.navigate('SurveyForm', { surveyId: survey.id });
    };
    showToast({
      message: t('photo.trashed', { count: trashedPhotoIds.length }),
      action: { label: t('common.undo'), onPress: reopenForm, isAvailable: canRevert },
    });
  };

  const confirmDiscard = async (closeForm: () => void): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(survey.state === 'open' ? 'note.discardSurveyTitle' : 'note.discardEditTitle'),
      message: discardMessage,
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardForm(closeForm);
  };

  const goBack = (closeForm: () => void): void => {
    if (isCapturePending) {
      resumeCapture(services, survey.id, draft.selectedStep);
      closeForm();
    } else if (hasUnsavedChanges(services, survey.id, form.getValues())) {
      promptToSave({
        message: discardMessage,
        onSave: () => saveForm(closeForm),
        onDiscard: () => discardForm(closeForm),
      });
    } else {
      discardForm(closeForm);
    }
  };

  const exitScreen = useExitGuard(true, (closeForm) => runExit(() => goBack(closeForm)));
  const exitToCapture = (): void => exitScreen(openCapture);
  // Rejecting the photo that has just been taken is routine, so it has Undo and no question.
  const isSingleShot = newPhotoCount === 1 && entries.length === 1 && !isCapturePending;

  return {
    saveAndClose: () => runExit(() => saveForm(exitScreen)),
    completePoint: (pointId) =>
      runExit(
        form.handleSubmit((values) => {
          advanceFromPoint(pointId, 'done', completeSurvey(services, survey.id, values));
          exitToCapture();
        }),
      ),
    discardAndClose: () => runExit(() => (isSingleShot ? discardForm(exitScreen) : confirmDiscard(exitScreen))),
    takePhoto: (step) =>
      runExit(() => {
        resumeCapture(services, survey.id, step);
        exitToCapture();
      }),
    exitToCapture,
  };
};
