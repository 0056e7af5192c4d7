import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useTrashToast } from '@/hooks/photo/useTrashToast';
import { useSavePrompt } from '@/hooks/feedback/useSavePrompt';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { findNextStepIndex, type SeriesStep } from '@/services/capture/seriesSteps';
import { discardDrafts, hasUnsavedChanges, saveDrafts } from '@/services/drafts/closeDraft';
import { resetSeries, setRetakeStepIndex, setSavedPointId } from '@/store/captureSlice';
import { useAppDispatch } from '@/store/storeHooks';
import type { DraftEntry, NoteFormValues } from '@/types/photo.types';

interface EditorExit {
  saveAndClose: () => void;
  discardAndClose: () => void;
  /** Returns to Capture at a step of the series, leaving the drafts open. */
  returnToStep: (stepIndex: number) => void;
}

/** The actions that close the editor. Each awaits `finishPendingInput` first. `steps` is empty outside a series. */
export const useEditorExit = (
  form: UseFormReturn<NoteFormValues>,
  { photo, draft: { isNewPhoto } }: DraftEntry,
  steps: SeriesStep[],
  finishPendingInput: () => Promise<void>,
): EditorExit => {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runSingleFlight } = useSingleFlight();
  const promptToSave = useSavePrompt();
  const showTrashToast = useTrashToast();

  // Storing a recording takes time, during which the buttons can be pressed again.
  const runExit = (exit: () => unknown): void =>
    runSingleFlight(async () => {
      await finishPendingInput();
      await exit();
    });

  const listPhotoIds = (): string[] => Object.keys(form.getValues('notes'));

  const closeEditor = (): void => {
    if (isNewPhoto) dispatch(resetSeries());
    exitScreen();
  };

  const saveForm = form.handleSubmit((values) => {
    saveDrafts(services, values);
    if (isNewPhoto) dispatch(setSavedPointId(photo.pointId));
    closeEditor();
  });

  const discardForm = (): void => {
    discardDrafts(services, form.getValues());
    if (isNewPhoto) showTrashToast(listPhotoIds());
    closeEditor();
  };

  const askBeforeClosing = (): void => {
    if (!isNewPhoto && !hasUnsavedChanges(services.database, form.getValues())) return discardForm();
    promptToSave({
      message: isNewPhoto
        ? t('note.unsavedPhotoMessage', { count: listPhotoIds().length })
        : t('note.unsavedEditMessage'),
      onSave: saveForm,
      onDiscard: discardForm,
    });
  };

  // Back resumes a series that has steps left. Its drafts stay open, so there is nothing to ask.
  const hasStepsLeft = findNextStepIndex(steps) < steps.length;
  const exitScreen = useExitGuard(true, () => runExit(hasStepsLeft ? exitScreen : askBeforeClosing));

  return {
    saveAndClose: () => runExit(saveForm),
    // A discarded new photo can be restored from the trash. A discarded edit cannot, so it asks first.
    discardAndClose: () => runExit(isNewPhoto ? discardForm : askBeforeClosing),
    returnToStep: (stepIndex) =>
      runExit(() => {
        dispatch(setRetakeStepIndex(stepIndex));
        exitScreen(() => navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true }));
      }),
  };
};
