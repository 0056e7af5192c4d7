import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTrashToast } from '@/hooks/photo/useTrashToast';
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
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { requestChoice } = useFeedback();
  const showTrashToast = useTrashToast();
  const [destination, setDestination] = useState<'previous' | 'capture' | null>(null);
  const listPhotoIds = (): string[] => Object.keys(form.getValues('notes'));

  const closeEditor = (): void => {
    if (isNewPhoto) dispatch(resetSeries());
    setDestination('previous');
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

  usePreventRemove(destination === null, () => runAfterPendingInput(askBeforeClosing));

  // Navigation waits for the render that lifts the guard above.
  useEffect(() => {
    if (destination === 'previous') navigation.goBack();
    if (destination === 'capture') navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true });
  }, [navigation, destination]);

  return {
    saveAndClose: () => runAfterPendingInput(saveForm),
    // A discarded new photo can be restored from the trash. A discarded edit cannot, so it asks first.
    discardAndClose: () => runAfterPendingInput(isNewPhoto ? discardForm : askBeforeClosing),
    returnToStep: (stepIndex) =>
      runAfterPendingInput(() => {
        dispatch(setRetakeStepIndex(stepIndex));
        setDestination('capture');
      }),
  };
};
