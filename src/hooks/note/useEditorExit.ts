import { usePreventRemove } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useTrashToast } from '@/hooks/photo/useTrashToast';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSavePrompt } from '@/hooks/useSavePrompt';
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

/** The ways out of the editor. `runAfterPendingInput` first completes a recording or a dictation in progress. */
export const useEditorExit = (
  form: UseFormReturn<NoteFormValues>,
  { photo, draft: { isNewPhoto } }: DraftEntry,
  runAfterPendingInput: (action: () => unknown) => void,
): EditorExit => {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const promptToSave = useSavePrompt();
  const showTrashToast = useTrashToast();
  const { isClosed, closeScreen } = useCloseScreen();
  const listPhotoIds = (): string[] => Object.keys(form.getValues('notes'));

  const closeEditor = (): void => {
    if (isNewPhoto) dispatch(resetSeries());
    closeScreen();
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

  usePreventRemove(!isClosed, () => runAfterPendingInput(askBeforeClosing));

  return {
    saveAndClose: () => runAfterPendingInput(saveForm),
    // A discarded new photo can be restored from the trash. A discarded edit cannot, so it asks first.
    discardAndClose: () => runAfterPendingInput(isNewPhoto ? discardForm : askBeforeClosing),
    returnToStep: (stepIndex) =>
      runAfterPendingInput(() => {
        dispatch(setRetakeStepIndex(stepIndex));
        closeScreen('capture');
      }),
  };
};
