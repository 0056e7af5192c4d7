import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { saveAnnotation } from '@/services/annotation/storedAnnotation';
import type { Stroke } from '@/types/annotation.types';

/** Asks on Back while `hasChanges` is true. Returns the function that saves `strokes` and closes the screen. */
export const useAnnotationExit = (photoId: string, strokes: Stroke[], hasChanges: boolean): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { runAction, requestChoice } = useFeedback();
  const [isClosed, setIsClosed] = useState(false);

  const saveAndClose = (): void => {
    if (hasChanges) saveAnnotation(services, photoId, strokes);
    setIsClosed(true);
  };

  const askBeforeClosing = async (): Promise<void> => {
    const choice = await requestChoice({
      title: t('annotation.unsavedTitle'),
      message: t('note.unsavedEditMessage'),
      choices: [
        { label: t('common.save'), value: 'save', variant: 'primary' },
        { label: t('common.discard'), value: 'discard', variant: 'danger' },
      ],
      cancelLabel: t('annotation.keepDrawing'),
    });
    if (choice === 'save') saveAndClose();
    if (choice === 'discard') setIsClosed(true);
  };

  usePreventRemove(hasChanges && !isClosed, () => runAction(askBeforeClosing));

  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [navigation, isClosed]);

  return () => runAction(saveAndClose);
};
