import { useEffect, type FC } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { i18n } from '@/i18n/i18n';

interface DatabaseDamagePromptProps {
  /** True if this launch has rebuilt the database. */
  isRebuilt: boolean;
  onRebuild: () => void;
}

/** Offers a rebuild after each action that meets a damaged database, and once for failures in the background. */
export const DatabaseDamagePrompt: FC<DatabaseDamagePromptProps> = ({ isRebuilt, onRebuild }) => {
  const { databaseDamage } = useServices();
  const { requestConfirmation, showNotice } = useFeedback();

  useEffect(() => {
    let promptState: 'unused' | 'open' | 'declined' = 'unused';
    return databaseDamage.subscribe((origin) => {
      if (promptState === 'open' || (promptState === 'declined' && origin === 'background')) return;
      promptState = 'open';
      const request = {
        title: i18n.t('rebuild.title'),
        message: i18n.t('rebuild.message'),
        confirmLabel: i18n.t('rebuild.confirm'),
      };
      void requestConfirmation(request).then((isConfirmed) => {
        if (isConfirmed) onRebuild();
        else promptState = 'declined';
      });
    });
  }, [databaseDamage, requestConfirmation, onRebuild]);

  useEffect(() => {
    if (isRebuilt) void showNotice({ title: i18n.t('rebuild.doneTitle'), message: i18n.t('rebuild.doneMessage') });
  }, [isRebuilt, showNotice]);

  return null;
};
