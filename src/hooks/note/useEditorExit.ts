import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTrashToast } from '@/hooks/photo/useTrashToast';
import { discardDrafts, hasUnsavedChanges, saveDrafts } from '@/services/drafts/closeDraft';
import { setSavedPointId } from '@/store/captureSlice';
import { useAppDispatch } from '@/store/storeHooks';
import type { DraftEntry, NoteFormValues } from '@/types/photo.types';

interface EditorExit {
  saveAndClose: () => void;
  discardAndClose: () => void;
}

/**
 * Save, Discard and the question on Back. `finishPendingInput` runs first, and must resolve once input in progress,
 * such as a recording, is in the draft or the form.
 */
export const useEditorExit = (
  form: UseFormReturn<NoteFormValues>,
  { photo, draft: { isNewPhoto } }: DraftEntry,
  finishPendingInput: () => Promise<void>,
): EditorExit => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runAction, requestChoice } = useFeedback();
  const showTrashToast = useTrashToast();
  const [isClosed, setIsClosed] = useState(false);
  const listPhotoIds = (): string[] => Object.keys(form.getValues('notes'));

  const saveForm = form.handleSubmit((values) => {
    saveDrafts(services, values);
    if (isNewPhoto) dispatch(setSavedPointId(photo.pointId));
    setIsClosed(true);
  });

  const discardForm = (): void => {
    discardDrafts(services, form.getValues());
    if (isNewPhoto) showTrashToast(listPhotoIds());
    setIsClosed(true);
  };

  const askBeforeClosing = async (): Promise<void> => {
    if (!isNewPhoto && !hasUnsavedChanges(services.database, form.getValues())) return discardForm();
    const closeForm = await requestChoice<() => unknown>({
      title: t('note.unsavedTitle'),
      message: isNewPhoto
        ? t('note.unsavedPhotoMessage', { count: listPhotoIds().length })
        : t('note.unsavedEditMessage'),
      choices: [
        { label: t('common.save'), value: saveForm, variant: 'primary' },
        { label: t('common.discard'), value: discardForm, variant: 'danger' },
      ],
      cancelLabel: t('note.keepEditing'),
    });
    await closeForm?.();
  };

  const runAfterPendingInput = (action: () => unknown): void => runAction(() => finishPendingInput().then(action));

  usePreventRemove(!isClosed, () => runAfterPendingInput(askBeforeClosing));

  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [navigation, isClosed]);

  return {
    saveAndClose: () => runAfterPendingInput(saveForm),
    // A discarded new photo can be restored from the trash. A discarded edit cannot, so it asks first.
    discardAndClose: () => runAfterPendingInput(isNewPhoto ? discardForm : askBeforeClosing),
  };
};
